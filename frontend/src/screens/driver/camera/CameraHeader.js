import { JobEventType } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '../../../components/ui';
import { formatRoute, splitAddress } from '../../../i18n/formatJob';

export function CameraHeader({ job, eventType, children }) {
  const { t } = useTranslation();
  const dropoffNames = new Set([splitAddress(job.dropoffAddress).title, job.dropoffArea]);
  const subtitle = eventType === JobEventType.DROPPED_OFF ? [...dropoffNames].join(', ') : formatRoute(job);
  return (
    <NavigationHeader variant="close" title={t(`photos.titles.${eventType}`)} subtitle={subtitle}>
      {children}
    </NavigationHeader>
  );
}
