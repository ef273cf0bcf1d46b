import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Typography } from '../../../components/ui';
import { formatAmount } from '../../../i18n/format';
import { createThemedStyles, SPACING } from '../../../theme';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 2;
const LABEL_WIDTH = 120;

// A label of up to this length fits into the card's padding when it is centred on an outer bar.
const MAX_CENTERED_LABEL_LENGTH = 5;

// How many characters of labels fit across the chart on the narrowest phone.
const LABEL_CHARACTER_CAPACITY = 28;

/** Returns how many bars a label of `text` covers. */
function getLabelSpan(text, barCount) {
  return Math.ceil((text.length * barCount) / LABEL_CHARACTER_CAPACITY);
}

/** A long label near an edge extends inwards from its bar. */
function getLabelAlignment(text, barIndex, barCount) {
  const overhang = text.length > MAX_CENTERED_LABEL_LENGTH ? (getLabelSpan(text, barCount) - 1) / 2 : 0;
  if (barIndex < overhang) {
    return 'left';
  }
  return barCount - 1 - barIndex < overhang ? 'right' : 'center';
}

function ChartLabel({ text, align = 'center', isCurrent }) {
  const styles = useStyles();
  return (
    <Typography
      variant={isCurrent ? 'captionSemibold' : 'caption'}
      color={isCurrent ? 'primaryText' : 'textSecondary'}
      align={align}
      allowFontScaling={false}
      style={[styles.label, styles[align]]}
    >
      {text}
    </Typography>
  );
}

/** A bar chart of `bars` from buildChartBars. It shows the amounts of the current and the highest bar. */
export function EarningsChart({ bars, currency }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatBarAmount = (amount) => formatAmount(amount, currency, { isCompact: true });
  const maxAmount = Math.max(...bars.map(({ amount }) => amount));
  if (maxAmount === 0) {
    return null;
  }

  const currentIndex = bars.findIndex(({ isCurrent }) => isCurrent);
  const maxIndex = bars.findIndex(({ amount }) => amount === maxAmount);
  const axisStep = getLabelSpan(bars.at(-1).label, bars.length);
  const hasRoomForBothAmounts =
    Math.abs(currentIndex - maxIndex) >= getLabelSpan(formatBarAmount(maxAmount), bars.length);
  const amountIndexes = hasRoomForBothAmounts ? [maxIndex, currentIndex] : [maxIndex];
  const description = bars
    .filter(({ amount }) => amount > 0)
    .map(({ label, amount }) => `${label}: ${formatBarAmount(amount)}`)
    .join(', ');

  return (
    <Card accessible role="img" aria-label={t('earnings.chartLabel', { description })} style={styles.chart}>
      {bars.map(({ date, label, amount, isCurrent }, index) => (
        <View key={date} style={styles.column}>
          {amount > 0 && amountIndexes.includes(index) && (
            <ChartLabel
              text={formatBarAmount(amount)}
              align={getLabelAlignment(formatBarAmount(amount), index, bars.length)}
              isCurrent={isCurrent}
            />
          )}
          <View
            style={[
              styles.bar,
              isCurrent && styles.currentBar,
              amount === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT) },
            ]}
          />
          <ChartLabel text={(index - currentIndex) % axisStep === 0 ? label : ''} isCurrent={isCurrent} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 0, paddingVertical: SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  label: { width: LABEL_WIDTH, height: 16 },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
  bar: { width: '60%', maxWidth: 24, borderRadius: 5, backgroundColor: colors.accentMuted },
  currentBar: { backgroundColor: colors.primaryText },
  emptyBar: { backgroundColor: colors.progressTrack },
}));
