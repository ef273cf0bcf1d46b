import { VehicleClass } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui';

export function VehicleClassSelector(controlProps) {
  const { t } = useTranslation();
  const options = Object.values(VehicleClass).map((value) => ({ value, label: t(`job.vehicleClasses.${value}`) }));
  return <SegmentedControl label={t('job.vehicleClass')} options={options} {...controlProps} />;
}
