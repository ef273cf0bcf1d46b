import { StyleSheet } from 'react-native';
import { PlateBadge } from '../../../components/job';
import { Avatar, Card, Column, Row, Typography } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { formatDriverName } from '../formatPostedJob';
import { CallButton } from './CallButton';

export function DriverCard({ job }) {
  const name = formatDriverName(job);
  const { vehicleModel, plate, phone } = job.driver;
  return (
    <Card style={styles.card}>
      <Avatar name={name} />
      <Column isFlexible>
        <Typography variant="heading3">{name}</Typography>
        <Row isWrapping>
          <Typography variant="small" color="textSecondary">
            {vehicleModel}
          </Typography>
          {plate && <PlateBadge plate={plate} />}
        </Row>
      </Column>
      <CallButton name={name} phone={phone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
});
