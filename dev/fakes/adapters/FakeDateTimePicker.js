import { BottomSheet, Button, MonthCalendar, TextField } from '@kerbline/frontend/src/components/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns "HH:mm" for "9:05", "09.05", "905" or "9", or null. */
function parseTime(text) {
  const [, hour, minute = '00'] = /^(\d{1,2}?)(?:[:. ]?(\d{2}))?$/.exec(text.trim()) ?? [];
  return Number(hour) < 24 && Number(minute) < 60 ? `${hour.padStart(2, '0')}:${minute}` : null;
}

function TimeSheet({ title, value, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const [isInvalid, setIsInvalid] = useState(false);

  function confirmTime() {
    const time = parseTime(text);
    return time ? onConfirm(time) : setIsInvalid(true);
  }

  return (
    <BottomSheet title={title} footer={<Button label={t('common.done')} onPress={confirmTime} />} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label="HH:MM"
        variant="mono"
        value={text}
        error={isInvalid ? t('fieldErrors.invalid') : undefined}
        onChangeText={setText}
        onSubmitEditing={confirmTime}
      />
    </BottomSheet>
  );
}

/**
 * Open while mounted. With `mode` "date", `value`, `minDate`, `maxDate` and the result are "YYYY-MM-DD";
 * with "time", `value` and the result are "HH:mm".
 */
export function FakeDateTimePicker({ mode, title, value, minDate, maxDate, onConfirm, onClose }) {
  if (mode === 'time') {
    return <TimeSheet title={title} value={value} onConfirm={onConfirm} onClose={onClose} />;
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <MonthCalendar selectedDate={value} minDate={minDate} maxDate={maxDate} onSelectDate={onConfirm} />
    </BottomSheet>
  );
}
