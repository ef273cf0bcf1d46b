import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BottomSheet, Button, Column } from '../components/ui';
import { useTheme } from '../theme';

// The pickers work with Dates in the phone's zone. A time uses a fixed day, so that no clock change can skip it.
const TIME_REFERENCE_DATE = '2024-01-17';
const PATTERNS_BY_MODE = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function toPickerProps({ mode, value, minDate, maxDate }) {
  const localValue = mode === 'time' ? `${TIME_REFERENCE_DATE}T${value || '12:00'}` : value || minDate;
  return {
    mode,
    value: dayjs(localValue).toDate(),
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}

// The library's component would reopen the dialog, and reset its selection, on each render of the parent.
function AndroidDialog({ pickerProps, onSelect, onClose }) {
  const handleValueChange = useEffectEvent((event, date) => onSelect(date));
  const handleDismiss = useEffectEvent(() => onClose());
  const [initialProps] = useState(pickerProps);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialProps,
      is24Hour: true,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(initialProps.mode);
    };
  }, [initialProps]);

  return null;
}

function IosSheet({ title, pickerProps, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(pickerProps.value);
  const footer = <Button label={t('common.done')} onPress={() => onSelect(date)} />;
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          value={date}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          // British English has the 24-hour clock and the Monday week of the rest of the app.
          locale={i18n.language === 'en' ? 'en-GB' : i18n.language}
          themeVariant={theme.name}
          accentColor={theme.colors.primary}
          onValueChange={(event, nextDate) => setDate(nextDate)}
        />
      </Column>
    </BottomSheet>
  );
}

/** The platform's picker, open while mounted. Dates are "YYYY-MM-DD" strings and times "HH:mm", in no time zone. */
export function NativeDateTimePicker({ title, onConfirm, onClose, ...valueProps }) {
  const Picker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
  return (
    <Picker
      title={title}
      pickerProps={toPickerProps(valueProps)}
      onSelect={(date) => onConfirm(dayjs(date).format(PATTERNS_BY_MODE[valueProps.mode]))}
      onClose={onClose}
    />
  );
}
