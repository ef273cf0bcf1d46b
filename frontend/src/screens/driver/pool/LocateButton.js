import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, IconButton } from '../../../components/ui';
import { PermissionStatus } from '../../../services/permissionStatus';
import { PositionRequestBanner } from './PositionRequestBanner';
import { usePositionRequest } from './usePositionRequest';

/** Passes the driver's position to `onLocate`. A sheet explains the permission first, and any failure. */
export function LocateButton({ style, onLocate }) {
  const { t } = useTranslation();
  const positionRequest = usePositionRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function locateDriver() {
    const position = await positionRequest.requestPosition();
    setIsSheetOpen(position === null);
    if (position) {
      onLocate(position);
    }
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="locate"
        color="primaryText"
        label={t('pool.locate')}
        style={style}
        onPress={positionRequest.permission === PermissionStatus.GRANTED ? locateDriver : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('pool.locate')}
          message={t('pool.locationExplanation')}
          confirmLabel={t('pool.useLocation')}
          isBusy={positionRequest.isLocating}
          onConfirm={locateDriver}
          onClose={() => setIsSheetOpen(false)}
        >
          <PositionRequestBanner request={positionRequest} />
        </ConfirmationSheet>
      )}
    </>
  );
}
