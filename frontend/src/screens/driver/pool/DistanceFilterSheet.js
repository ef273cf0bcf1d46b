import { useTranslation } from 'react-i18next';
import { BottomSheet, OptionList } from '../../../components/ui';
import { PositionRequestBanner } from './PositionRequestBanner';
import { usePositionRequest } from './usePositionRequest';

const DISTANCES_KM = [10, 25, 50, 100];

/** `onSelect` receives the distance and the driver's position, or null for any distance. */
export function DistanceFilterSheet({ maxDistanceKm = null, onSelect, onClose }) {
  const { t } = useTranslation();
  const positionRequest = usePositionRequest();
  const options = [
    { value: null, label: t('pool.anyDistance') },
    ...DISTANCES_KM.map((value) => ({ value, label: t('pool.withinDistance', { value }) })),
  ];

  async function selectDistance(distanceKm) {
    const position = distanceKm && (await positionRequest.requestPosition());
    if (distanceKm === null || position) {
      onSelect(distanceKm, position);
      onClose();
    }
  }

  return (
    <BottomSheet title={t('pool.distanceTitle')} subtitle={t('pool.locationExplanation')} onClose={onClose}>
      <PositionRequestBanner request={positionRequest} />
      <OptionList label={t('pool.distanceTitle')} options={options} value={maxDistanceKm} onChange={selectDistance} />
    </BottomSheet>
  );
}
