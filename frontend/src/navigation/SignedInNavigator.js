import { ErrorState, Screen } from '../components/ui';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useProfileQuery } from '../hooks/useProfile';
import { useServerSync } from '../hooks/useServerSync';
import { LaunchScreen } from '../screens/app/LaunchScreen';
import { JobScreen } from '../screens/JobScreen';
import { ACCOUNT_SCREENS } from './accountScreens';
import { ACTIVE_JOB_SCREENS } from './activeJobScreens';
import { PASSWORD_RESET_SCREENS } from './authScreens';
import { BackgroundServices } from './BackgroundServices';
import { POSTER_SCREENS } from './posterScreens';
import { ScreenStack } from './ScreenStack';
import { TabNavigator } from './TabNavigator';

const SCREENS = {
  Tabs: TabNavigator,
  Job: JobScreen,
  ...ACTIVE_JOB_SCREENS,
  ...POSTER_SCREENS,
  ...ACCOUNT_SCREENS,
  ...PASSWORD_RESET_SCREENS,
};

export function SignedInNavigator() {
  const { data: user, isFetched, refetch } = useProfileQuery();
  useServerSync();
  useLanguageSync(user);

  if (user) {
    return (
      <BackgroundServices>
        <ScreenStack screens={SCREENS} />
      </BackgroundServices>
    );
  }
  if (!isFetched) {
    return <LaunchScreen />;
  }
  return (
    <Screen>
      <ErrorState onRetry={refetch} />
    </Screen>
  );
}
