import { MAX_LUGGAGE_COUNT, MAX_PASSENGER_COUNT } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/form';
import { VehicleClassSelector } from '../../../components/job';
import { Card, Divider } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { CellError } from './CellError';
import { CellRow } from './CellRow';
import { CountField } from './CountField';
import { useSectionField } from './FormSection';

function VehicleClassField({ form, isLocked }) {
  const { value, onChange, error } = useSectionField(form, 'vehicleClass');
  return (
    <>
      <VehicleClassSelector
        isOnSurface
        value={value}
        isDisabled={isLocked}
        style={styles.selector}
        onChange={onChange}
      />
      <CellError message={error} />
    </>
  );
}

export function PassengerCard({ form, lockedFields }) {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <CellRow>
        <FormTextField
          isFrameless
          form={form}
          name="passengerName"
          label={t('jobForm.passengerName')}
          placeholder={t('form.fullName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          nextField="flightNumber"
        />
        <FormTextField
          isFrameless
          form={form}
          name="flightNumber"
          label={t('jobForm.flightNumber')}
          placeholder={t('jobForm.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </CellRow>
      <Divider />
      <CellRow>
        <CountField form={form} name="passengers" label={t('job.passengers')} min={1} max={MAX_PASSENGER_COUNT} />
        <CountField form={form} name="luggage" label={t('job.bags')} min={0} max={MAX_LUGGAGE_COUNT} />
      </CellRow>
      <Divider />
      <VehicleClassField form={form} isLocked={lockedFields.includes('vehicleClass')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  selector: { margin: SPACING.sm },
});
