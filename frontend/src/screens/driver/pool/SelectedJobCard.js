import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardRibbon, getPoolRibbonTone, PoolJobCard } from '../../../components/job';
import { Button, useScreenInsets } from '../../../components/ui';
import { formatDay } from '../../../i18n/format';
import { FLOATING_SHADOW, SPACING } from '../../../theme';

/** The card of the selected `job` above the map. If its pin holds several `pinJobs`, a button steps through them. */
export function SelectedJobCard({ job, pinJobs, now, onSelect, onCardLayout }) {
  const { t } = useTranslation();
  const { contentBottom } = useScreenInsets();
  const jobNumber = pinJobs.indexOf(job) + 1;
  const dayRibbon = (
    <CardRibbon tone="neutral" icon="calendar-clear-outline" title={formatDay(job.pickupAt, job.tz, now)} />
  );

  return (
    <View style={[styles.container, { bottom: contentBottom }]}>
      {pinJobs.length > 1 && (
        <Button
          isCompact
          variant="outline"
          icon="chevron-forward"
          label={t('pool.nextAtPickup', { number: jobNumber, total: pinJobs.length })}
          style={styles.nextButton}
          onPress={() => onSelect(pinJobs[jobNumber % pinJobs.length].id)}
        />
      )}
      <View onLayout={onCardLayout}>
        <PoolJobCard job={job} ribbon={getPoolRibbonTone(job) ? undefined : dayRibbon} style={FLOATING_SHADOW} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, gap: SPACING.sm, pointerEvents: 'box-none' },
  nextButton: { alignSelf: 'flex-end', ...FLOATING_SHADOW },
});
