import { ActiveJobRoute } from '../screens/driver/activeJob/ActiveJobRoute';
import { CameraScreen } from '../screens/driver/camera/CameraScreen';
import { NameSignScreen } from '../screens/driver/nameSign/NameSignScreen';
import { ReportProblemScreen } from '../screens/driver/reportProblem/ReportProblemScreen';

export const ACTIVE_JOB_SCREENS = {
  Camera: () => <ActiveJobRoute screen={CameraScreen} />,
  NameSign: () => <ActiveJobRoute screen={NameSignScreen} />,
  ReportProblem: () => <ActiveJobRoute screen={ReportProblemScreen} />,
};
