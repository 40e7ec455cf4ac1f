import { router, Tabs } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { TAB_NAMES, TabBar } from '@/components/tab-bar';
import { useIsLoaded, useSynced } from '@/stores/synced';
import { showThisWeekFromTop } from '@/stores/view';

export default function TabsLayout() {
  const loaded = useIsLoaded();
  useEffect(() => {
    const { links = [], endedLinks = [] } = useSynced.getState().data ?? {};
    if (!loaded || links.length + endedLinks.length > 0) return;
    // The navigator above finishes mounting after this effect.
    const timer = setTimeout(() => router.navigate('/add-code'));
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ navigation, route }) => {
        const { routes, index } = navigation.getState();
        // A phone detaches the other tabs by itself. In a browser they would still take the keyboard.
        const hidden = Platform.OS === 'web' && routes[index]?.key !== route.key;
        return { headerShown: false, sceneStyle: hidden && { display: 'none' } };
      }}
      screenListeners={({ navigation, route }) => ({
        tabPress: () => route.name === 'index' && navigation.isFocused() && showThisWeekFromTop(),
      })}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
