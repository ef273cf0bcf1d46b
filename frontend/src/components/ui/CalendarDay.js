import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, joinDetails } from '../../i18n/format';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_DOT_COUNT = 3;

// The `state` prop of react-native-calendars is "today" for the phone's date, even if that is out of range.
export const DateRangeContext = createContext({});

/** A cell of MonthCalendar. react-native-calendars supplies the props. */
export function CalendarDay({ date, marking = {}, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selected: isSelected = false, dotCount = 0, isPast, isToday, description } = marking;
  const { minDate = date.dateString, maxDate = date.dateString } = useContext(DateRangeContext);
  const isDisabled = date.dateString < minDate || date.dateString > maxDate;
  const unselectedColor = isPast ? 'textSecondary' : 'text';

  return (
    <Touchable
      aria-label={joinDetails(
        formatDate(date.dateString, t('time.longDatePattern')),
        description,
        isToday && t('time.today'),
        isSelected && t('common.selected'),
      )}
      disabled={isDisabled}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay, isDisabled && styles.disabledDay]}
      onPress={() => onPress(date)}
    >
      <Typography
        variant={isSelected ? 'bodySemibold' : 'bodyMedium'}
        color={isSelected ? 'onPrimary' : unselectedColor}
      >
        {date.day}
      </Typography>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(dotCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, isPast && styles.pastDot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.primaryFill },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.35 },
  dots: { height: 5, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  pastDot: { backgroundColor: colors.inputBorder },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
