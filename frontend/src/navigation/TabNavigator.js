import { Role } from '@kerbline/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCurrentUser } from '../hooks/useProfile';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { POSTER_TAB_SCREENS } from './posterScreens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_SCREENS = { Profile: ProfileScreen, ...POSTER_TAB_SCREENS };

const TAB_NAMES_BY_ROLE = {
  [Role.DRIVER]: ['Pool', 'Calendar', 'Earnings', 'Posted', 'Profile'],
  [Role.AGENCY]: ['Posted', 'NewJob', 'Inbox', 'Profile'],
};

export function TabNavigator() {
  const { role } = useCurrentUser();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      {TAB_NAMES_BY_ROLE[role]
        .filter((name) => TAB_SCREENS[name])
        .map((name) => (
          <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
        ))}
    </Tab.Navigator>
  );
}
