import { FleetScreen } from '../screens/poster/fleet/FleetScreen';
import { EditJobScreen } from '../screens/poster/jobForm/EditJobScreen';
import { NewJobScreen } from '../screens/poster/jobForm/NewJobScreen';
import { PostJobScreen } from '../screens/poster/jobForm/PostJobScreen';
import { PostedJobsScreen } from '../screens/poster/postedJobs/PostedJobsScreen';

export const POSTER_TAB_SCREENS = { Posted: PostedJobsScreen, NewJob: NewJobScreen };

export const POSTER_SCREENS = {
  PostJob: PostJobScreen,
  EditJob: EditJobScreen,
  Fleet: FleetScreen,
};
