import { addLocalDays } from '@kerbline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, MonthCalendar, OptionList } from '../../../components/ui';
import { formatDate } from '../../../i18n/format';

const OTHER_DATE = 'other';

/** `onSelect` receives a local date, or null for any date. */
export function DateFilterSheet({ date = null, today, onSelect, onClose }) {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const tomorrow = addLocalDays(today, 1);
  const isOtherDate = ![null, today, tomorrow].includes(date);
  const options = [
    { value: null, label: t('pool.anyDate') },
    { value: today, label: t('time.today'), description: formatDate(today) },
    { value: tomorrow, label: t('time.tomorrow'), description: formatDate(tomorrow) },
    { value: OTHER_DATE, label: t('pool.pickDate'), description: isOtherDate && formatDate(date) },
  ];

  function selectDate(selectedDate) {
    if (selectedDate === OTHER_DATE) {
      setIsCalendarOpen(true);
      return;
    }
    onSelect(selectedDate);
    onClose();
  }

  return (
    <BottomSheet title={t('pool.dateTitle')} onClose={onClose}>
      {isCalendarOpen ? (
        <MonthCalendar selectedDate={date} minDate={today} onSelectDate={selectDate} />
      ) : (
        <OptionList
          label={t('pool.dateTitle')}
          options={options}
          value={isOtherDate ? OTHER_DATE : date}
          onChange={selectDate}
        />
      )}
    </BottomSheet>
  );
}
