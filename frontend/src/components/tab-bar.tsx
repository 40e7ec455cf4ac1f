import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { useMessages } from '@/hooks/use-messages';
import { t } from '@/i18n';
import { colours, radius, size, space } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TAB_ICONS = {
  index: 'calendar',
  programmes: 'document-text',
  messages: 'chatbubbles',
  settings: 'settings',
} as const;
export const TAB_NAMES = Object.keys(TAB_ICONS) as (keyof typeof TAB_ICONS)[];

/** What the four German labels need side by side, at normal text size. */
const ONE_ROW_WIDTH = 320;

/** Tabs take the width of their label, and go into two rows before one would be cut short. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unread = useMessages().filter(({ read }) => !read).length;
  const { columnWidth, textScale } = useLayout();
  const twoRows = columnWidth < ONE_ROW_WIDTH * textScale;

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[styles.tabs, { width: columnWidth }]}>
        {TAB_NAMES.map((name) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          const colour = selected ? 'deepTeal' : 'muted';
          const count = name === 'messages' ? unread : 0;
          const tab = t(`tabs.${name}`);
          const press = () => {
            navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t('tabs.unread', { tab, count }) : tab}
              onPress={press}
              style={[styles.tab, twoRows && styles.half]}
            >
              <View style={styles.picture}>
                <Icon name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} colour={colour} />
                {count > 0 && (
                  <Text variant="tab" colour="paper" centred style={styles.count}>
                    {count}
                  </Text>
                )}
              </View>
              <Text variant="tab" colour={colour}>
                {tab}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colours.paper,
    borderTopWidth: size.line + 1,
    borderTopColor: colours.ink,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    paddingVertical: space.snug,
  },
  half: { width: '50%', paddingVertical: space.hair },
  picture: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  count: {
    minWidth: space.card,
    paddingHorizontal: space.tight,
    borderRadius: radius.chip,
    overflow: 'hidden',
    backgroundColor: colours.red,
  },
});
