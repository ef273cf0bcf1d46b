import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { Column, Row, Typography } from '../ui';
import { StopDot } from './StopDot';

/** One line of RouteStops or RouteSummary. The pickup draws the connector down to the drop-off, `gap` dp below. */
export function RouteStop({ isDropoff, title, subtitle, trailing, maxTitleLineCount, gap = 0 }) {
  const styles = useStyles();
  return (
    <Row align="stretch">
      <View style={styles.rail}>
        <StopDot isDropoff={isDropoff} />
        {!isDropoff && <View style={styles.connector} />}
      </View>
      <Row align="flex-start" style={[styles.content, { paddingBottom: gap }]}>
        <Column isFlexible>
          <Typography variant="stopTitle" numberOfLines={maxTitleLineCount}>
            {title}
          </Typography>
          {Boolean(subtitle) && (
            <Typography variant="small" color="textSecondary">
              {subtitle}
            </Typography>
          )}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { alignItems: 'center', paddingTop: 6, paddingRight: 2 },
  connector: { flex: 1, width: 2, marginTop: SPACING.xs, marginBottom: -2, backgroundColor: colors.progressTrack },
  content: { flex: 1 },
}));
