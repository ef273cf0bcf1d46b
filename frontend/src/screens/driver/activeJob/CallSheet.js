import { useTranslation } from 'react-i18next';
import { BottomSheet, IconTile, ListCard, ListItem } from '../../../components/ui';
import { useStartCall } from '../../../hooks/useStartCall';
import { formatPhone, joinDetails } from '../../../i18n/format';
import { formatPosterName } from '../../../i18n/formatJob';

function ContactItem({ icon, name, relation, phone }) {
  const { t } = useTranslation();
  const startCall = useStartCall();
  return (
    <ListItem
      leading={<IconTile icon={icon} tone={phone ? 'primary' : 'neutral'} />}
      title={name}
      subtitle={joinDetails(relation, phone ? formatPhone(phone) : t('activeJob.noPhone'))}
      onPress={phone ? () => startCall(phone) : undefined}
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
