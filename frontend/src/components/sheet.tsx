import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { space } from '@/theme';
import { goBack } from '@/utils/navigation';
import { IconDisc, type IconName } from './icon';
import { SheetFrame } from './sheet-frame';
import { holdTaps } from './tap-guard';
import { Text } from './text';

type Props = PropsWithChildren<{ icon: IconName; title: string; destructive?: boolean }>;

/** The app's one dialog, for a route that is presented as a sheet. */
export function Sheet({ icon, title, destructive, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { gutter, cramped } = useLayout();
  return (
    <SheetFrame label={title} onClose={goBack}>
      <ScrollView
        // Whatever comes or goes slides another button under her finger.
        onContentSizeChange={holdTaps}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter, paddingBottom: space.gutter + bottom }]}
      >
        {!cramped && (
          <View style={styles.centred}>
            <IconDisc big name={icon} fill={destructive ? 'red' : 'amber'} colour={destructive ? 'paper' : 'ink'} />
          </View>
        )}
        <Text variant="hero" level={1} centred>
          {title}
        </Text>
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: space.gap }, centred: { alignItems: 'center' } });
