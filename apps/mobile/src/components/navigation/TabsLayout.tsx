import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { guarded } from './Guard';
import { TabBar } from './TabBar';

export function TabsLayout() {
  const { role } = useMe();
  const { configured } = useMarket();
  // The first product fixes the currency, so the market's settings come before the console.
  if (role === 'operator' && !configured) return <Redirect href="/operator/market" />;

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
