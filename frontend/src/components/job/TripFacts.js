import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Column, Divider, Icon, Row, Typography } from '../ui';

/** The strip of passengers, bags, vehicle class and flight. It needs a `surface` background. */
export function TripFacts({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const facts = [
    { icon: 'people-outline', label: t('job.passengers'), value: job.passengers },
    { icon: 'briefcase-outline', label: t('job.bags'), value: job.luggage },
    { icon: 'car-outline', label: t('job.class'), value: t(`job.vehicleClasses.${job.vehicleClass}`) },
    job.flightNumber && { icon: 'airplane-outline', label: t('job.flight'), value: job.flightNumber },
  ].filter(Boolean);

  return (
    <Row gap="xs" isWrapping style={styles.strip}>
      {facts.map(({ icon, label, value }, index) => (
        <Fragment key={icon}>
          {index > 0 && !isNarrow && <Divider isVertical />}
          <Column accessible align="center" style={[styles.fact, isNarrow && styles.narrowFact]}>
            <Row gap="xs">
              <Icon name={icon} size={18} color="primaryText" />
              <Typography variant="bodySemibold">{value}</Typography>
            </Row>
            <Typography variant="caption" color="textSecondary">
              {label}
            </Typography>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    rowGap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  fact: { flexGrow: 1, maxWidth: '100%' },
  narrowFact: { minWidth: '40%' },
}));
