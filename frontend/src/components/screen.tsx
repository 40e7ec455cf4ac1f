import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, type Ref, use } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { FormScrollView } from '@/platform/form-scroll-view';
import { catchUp } from '@/services/stay-in-sync';
import { colours, gradients, space } from '@/theme';
import { goBack } from '@/utils/navigation';
import { ConnectionBanner, ConnectionNote, PushBanner } from './banners';
import { RoundButton } from './button';
import { ChangeNotes } from './changes/change-notes';
import { Text } from './text';

function Ground({ children }: PropsWithChildren) {
  return (
    <LinearGradient
      colors={gradients.ground}
      locations={[0, 0.35, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={styles.fill}
    >
      <View role="main" style={styles.fill}>
        <ConnectionBanner />
        <PushBanner />
        {children}
      </View>
    </LinearGradient>
  );
}

/** One centred column, clear of the home bar. */
function useColumnStyle() {
  const { columnWidth, gutter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return [
    styles.column,
    { width: columnWidth, paddingHorizontal: gutter, paddingBottom: space.section + (aboveTabBar ? 0 : bottom) },
  ];
}

function Header({ title, back = true, children }: PropsWithChildren<{ title: string; back?: boolean }>) {
  return (
    <>
      <ConnectionNote />
      <View style={styles.header}>
        {back && <RoundButton icon="arrow-back" label={t('app.back')} onPress={goBack} />}
        <Text variant={back ? 'subtitle' : 'title'} level={1} style={styles.title}>
          {title}
        </Text>
        {children && <View style={styles.tools}>{children}</View>}
      </View>
    </>
  );
}

type ScreenProps = PropsWithChildren<{ title: string; scrollRef?: Ref<ScrollView> }>;

export function Screen({ title, back, scrollRef, children }: ScreenProps & { back?: boolean }) {
  return (
    <Ground>
      <FormScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={useColumnStyle()}>
        <Header title={title} back={back} />
        {children}
      </FormScrollView>
    </Ground>
  );
}

interface TabScreenProps extends ScreenProps {
  /** Buttons beside the title. */
  tools?: ReactNode;
  /** With small gaps, so that more is on the first screen. */
  dense?: boolean;
}

/** A tab's list, refreshed by pulling. A browser cannot pull, so it gets a button. */
export function TabScreen({ title, tools, dense, scrollRef, children }: TabScreenProps) {
  const { busy, run } = useTask();
  const refresh = () => void run(() => catchUp());
  const pull = <RefreshControl refreshing={busy} onRefresh={refresh} tintColor={colours.ink} colors={[colours.ink]} />;
  return (
    <Ground>
      <ScrollView
        ref={scrollRef}
        refreshControl={Platform.OS === 'web' ? undefined : pull}
        contentContainerStyle={[useColumnStyle(), dense && styles.dense]}
      >
        <Header title={title} back={false}>
          {tools}
          {Platform.OS === 'web' && (
            <RoundButton
              icon={busy ? 'hourglass-outline' : 'refresh'}
              fill="tealWash"
              label={t('app.refresh')}
              onPress={refresh}
            />
          )}
        </Header>
        <ChangeNotes />
        {children}
      </ScrollView>
    </Ground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', gap: space.gap, paddingTop: space.gap },
  dense: { gap: space.snug, paddingTop: space.snug },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap, rowGap: space.tight },
  title: { flexGrow: 1 },
  tools: { flexDirection: 'row', gap: space.snug },
});
