import { useTranslation } from 'react-i18next';
import { RequestSheet } from '../../../components/RequestSheet';
import { IconTile, ListCard, ListItem, Typography } from '../../../components/ui';
import { useRemoveFleetDriver } from '../../../hooks/useFleet';
import { joinDetails } from '../../../i18n/format';

/** Shows the vehicle of `driver`, and offers to remove them from the fleet. */
export function RemoveDriverSheet({ driver: { id, displayName, vehicle }, onClose }) {
  const { t } = useTranslation();
  const mutation = useRemoveFleetDriver();
  return (
    <RequestSheet
      isDestructive
      title={displayName}
      confirmLabel={t('fleet.remove')}
      cancelLabel={t('fleet.keep')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(id, { onSuccess: onClose })}
      onClose={onClose}
    >
      {vehicle && (
        <ListCard>
          <ListItem
            leading={<IconTile icon="car-outline" />}
            title={vehicle.model}
            subtitle={joinDetails(
              vehicle.plate,
              t(`job.vehicleClasses.${vehicle.vehicleClass}`),
              t('vehicle.seatCount', { count: vehicle.seats }),
            )}
          />
        </ListCard>
      )}
      <Typography color="textSecondary">{t('fleet.removeMessage')}</Typography>
    </RequestSheet>
  );
}
