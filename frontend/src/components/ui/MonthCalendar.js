import { addLocalDays } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { formatDate } from '../../i18n/format';
import { SPACING } from '../../theme';
import { CalendarDay, DateRangeContext } from './CalendarDay';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

const MONDAY_INDEX = 1;
const REFERENCE_MONDAY = '2024-01-01';
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap="xs">
        <Typography role="heading" variant="heading3" style={styles.title}>
          {formatDate(month.toString('yyyy-MM-dd'), 'MMMM YYYY')}
        </Typography>
        <IconButton variant="plain" icon="chevron-back" label={t('time.previousMonth')} onPress={() => addMonth(-1)} />
        <IconButton variant="plain" icon="chevron-forward" label={t('time.nextMonth')} onPress={() => addMonth(1)} />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_OFFSETS.map((dayOffset) => (
          <Typography key={dayOffset} variant="caption" color="textSecondary" align="center" style={styles.weekday}>
            {formatDate(addLocalDays(REFERENCE_MONDAY, dayOffset), 'ddd')}
          </Typography>
        ))}
      </View>
    </View>
  );
}

/**
 * A month grid that opens at the month of `selectedDate`. Dates are "YYYY-MM-DD".
 * `markings` maps a date to `{ dotCount, isPast, isToday, description }`.
 */
export function MonthCalendar({ selectedDate, markings, minDate, maxDate, onSelectDate, onMonthChange }) {
  return (
    <DateRangeContext value={{ minDate, maxDate }}>
      <Calendar
        hideExtraDays
        firstDay={MONDAY_INDEX}
        initialDate={selectedDate ?? minDate}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={{ ...markings, [selectedDate]: { ...markings?.[selectedDate], selected: true } }}
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        onMonthChange={({ dateString }) => onMonthChange?.(dateString)}
      />
    </DateRangeContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  title: { flex: 1, paddingLeft: SPACING.sm },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
});
