import { useTranslation } from 'react-i18next';
import { BottomSheet, IconTile, ListCard, ListItem } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { formatPhone, joinDetails } from '../../../i18n/format';
import { formatPosterName } from '../../../i18n/formatJob';
import { showErrorToast } from '../../../services/toasts';

function ContactItem({ icon, name, relation, phone }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const startCall = () => system.openUrl(`tel:${phone}`).catch(() => showErrorToast({ code: 'link_unsupported' }));
  return (
    <ListItem
      leading={<IconTile icon={icon} tone={phone ? 'primary' : 'neutral'} />}
      title={name}
      subtitle={joinDetails(relation, phone ? formatPhone(phone) : t('activeJob.noPhone'))}
      onPress={phone ? startCall : undefined}
    />
  );
}

export function CallSheet({ job, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('activeJob.callTitle')} onClose={onClose}>
      <ListCard>
        <ContactItem
          icon="person-outline"
          name={job.passengerName}
          relation={t('activeJob.passenger')}
          phone={job.passengerPhone}
        />
        <ContactItem
          icon="business-outline"
          name={formatPosterName(job)}
          relation={t('activeJob.poster')}
          phone={job.poster.phone}
        />
      </ListCard>
    </BottomSheet>
  );
}
