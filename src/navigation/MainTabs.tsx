import {TabBar} from '@components/organisms/TabBar';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faGaugeHigh} from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {useReminderPresses} from '@hooks/planning/useReminderPresses';
import {t} from '@i18n/i18n';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {DashboardScreen} from '@screens/DashboardScreen/DashboardScreen';
import {FlightListScreen} from '@screens/FlightListScreen/FlightListScreen';
import {ReportsScreen} from '@screens/ReportsScreen/ReportsScreen';
import {SettingsScreen} from '@screens/SettingsScreen/SettingsScreen';
import type {TabParams} from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ROUTES = [
  {name: 'Dashboard', icon: faGaugeHigh, component: DashboardScreen},
  {name: 'Flights', icon: faHelicopter, component: FlightListScreen},
  {name: 'Reports', icon: faChartPie, component: ReportsScreen},
  {name: 'Settings', icon: faGear, component: SettingsScreen},
] as const;

function renderTabBar({state, navigation}: BottomTabBarProps) {
  const tabs = TAB_ROUTES.map(({name, icon}, index) => ({
    label: t(`common.tabs.${name}`),
    icon,
    isSelected: index === state.index,
    onPress: () => navigation.navigate(name, undefined, {merge: true}),
  }));
  return (
    <TabBar
      tabs={tabs}
      actionLabel={t('common.newFlight')}
      onActionPress={() => navigation.navigate('FlightEditor')}
    />
  );
}

export function MainTabs() {
  // The logbook's routes exist once this mounts, so a press that launched the app can open one.
  useReminderPresses();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TAB_ROUTES.map(({name, component}) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
