import { Screen } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { usePermission } from '../../../hooks/usePermission';
import { PermissionStatus } from '../../../services/permissionStatus';
import { ThemeOverride } from '../../../theme';
import { CameraHeader } from './CameraHeader';
import { CameraPermissionScreen } from './CameraPermissionScreen';
import { CaptureScreen } from './CaptureScreen';

/** Takes one evidence photo for the next event of `eventType`. */
export function CameraScreen({ job, eventType }) {
  const permission = usePermission(useAdapters().camera);

  if (permission.status && permission.status !== PermissionStatus.GRANTED) {
    return <CameraPermissionScreen job={job} eventType={eventType} permission={permission} />;
  }
  return (
    <ThemeOverride value="dark">
      {permission.status ? (
        <CaptureScreen job={job} eventType={eventType} />
      ) : (
        <Screen header={<CameraHeader job={job} eventType={eventType} />} />
      )}
    </ThemeOverride>
  );
}
