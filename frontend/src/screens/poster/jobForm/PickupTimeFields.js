import { addLocalDays, getLocalDate, MAX_LEAD_DAYS } from '@kerbline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, OptionList, SelectField, Typography } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDate, formatZoneName, getDeviceTimeZone } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { CellError } from './CellError';
import { CellRow } from './CellRow';
import { useSectionField } from './FormSection';
import { listPickupInstants } from './pickupTimeInput';

const DEFAULT_PICKER_TIME = '12:00';

function RepeatedTimeChoice({ time, instantIndex, onChange }) {
  const { t } = useTranslation();
  const question = t('jobForm.repeatedTime', { time });
  const options = [
    { value: 0, label: t('jobForm.firstOccurrence', { time }), description: t('jobForm.beforeClockChange') },
    { value: 1, label: t('jobForm.secondOccurrence', { time }), description: t('jobForm.afterClockChange') },
  ];
  return (
    <Column gap="sm" style={styles.choice}>
      <Typography variant="smallSemibold">{question}</Typography>
      <OptionList label={question} options={options} value={instantIndex} onChange={onChange} />
    </Column>
  );
}

/** The date and time cells for the field `pickupAt` of `form`. `timeZone` is undefined until a pickup is chosen. */
export function PickupTimeFields({ form, timeZone }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { value, error, onChange, onLayout } = useSectionField(form, 'pickupAt');
  const [pickerMode, setPickerMode] = useState(null);
  const today = getLocalDate(useServerNow(), timeZone ?? getDeviceTimeZone());
  const timeLabel = timeZone ? t('jobForm.timeIn', { zone: formatZoneName(timeZone) }) : t('jobForm.time');
  const pickerProps = {
    date: {
      title: t('jobForm.pickupDate'),
      value: value.date ?? today,
      minDate: today,
      maxDate: addLocalDays(today, MAX_LEAD_DAYS),
    },
    time: { title: timeLabel, value: value.time ?? DEFAULT_PICKER_TIME },
  };

  function confirmPicker(pickedValue) {
    onChange({ ...value, [pickerMode]: pickedValue, instantIndex: null });
    setPickerMode(null);
  }

  return (
    <Column onLayout={onLayout}>
      <CellRow>
        <SelectField
          isFrameless
          label={t('jobForm.date')}
          value={value.date && formatDate(value.date)}
          placeholder={t('jobForm.choose')}
          icon="calendar-clear-outline"
          iconColor="primaryText"
          onPress={() => setPickerMode('date')}
        />
        <SelectField
          isFrameless
          label={timeLabel}
          value={value.time}
          placeholder={t('jobForm.choose')}
          icon="time-outline"
          iconColor="primaryText"
          onPress={() => setPickerMode('time')}
        />
      </CellRow>
      <CellError message={error} />
      {timeZone && listPickupInstants(value, timeZone).length > 1 && (
        <RepeatedTimeChoice {...value} onChange={(instantIndex) => onChange({ ...value, instantIndex })} />
      )}
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          {...pickerProps[pickerMode]}
          onConfirm={confirmPicker}
          onClose={() => setPickerMode(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
