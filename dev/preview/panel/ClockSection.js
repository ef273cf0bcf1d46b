import { toWallClock } from '@kerbline/domain';
import { Card, Chip, Row, SectionHeader, Typography } from '@kerbline/frontend/src/components/ui';

const MINUTES_BY_LABEL = { '+1 min': 1, '+10 min': 10, '+1 h': 60, '+1 day': 1440 };

export function ClockSection({ now, runControl }) {
  return (
    <>
      <SectionHeader title="Server clock" detail="Each step runs the monitor" />
      <Card>
        <Typography variant="mono">
          {now ? toWallClock(now, 'Europe/Malta').format('ddd D MMM HH:mm:ss [Malta]') : 'No backend'}
        </Typography>
        <Row isWrapping>
          {Object.entries(MINUTES_BY_LABEL).map(([label, minutes]) => (
            <Chip key={label} label={label} onPress={() => runControl('advanceClock', minutes)} />
          ))}
        </Row>
      </Card>
    </>
  );
}
