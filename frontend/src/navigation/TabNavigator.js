import { Role } from '@kerbline/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCurrentUser } from '../hooks/useProfile';
import { NotificationsScreen } from '../screens/account/notifications/NotificationsScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CalendarScreen } from '../screens/driver/calendar/CalendarScreen';
import { EarningsScreen } from '../screens/driver/earnings/EarningsScreen';
import { PoolScreen } from '../screens/driver/pool/PoolScreen';
import { POSTER_TAB_SCREENS } from './posterScreens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_SCREENS = {
  Pool: PoolScreen,
  Calendar: CalendarScreen,
  Earnings: EarningsScreen,
  Inbox: NotificationsScreen,
  Profile: ProfileScreen,
  ...POSTER_TAB_SCREENS,
};

// The calendar mounts at start, so that the month's jobs are cached before the driver goes offline.
const TAB_OPTIONS = { Calendar: { lazy: false } };

const TAB_NAMES_BY_ROLE = {
  [Role.DRIVER]: ['Pool', 'Calendar', 'Earnings', 'Posted', 'Profile'],
  [Role.AGENCY]: ['Posted', 'NewJob', 'Inbox', 'Profile'],
};

export function TabNavigator() {
  const { role } = useCurrentUser();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      {TAB_NAMES_BY_ROLE[role].map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} options={TAB_OPTIONS[name]} />
      ))}
    </Tab.Navigator>
  );
}
