import { getLocalDate } from '@kerbline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row, SegmentedControl } from '../../../components/ui';
import { findRelativeDayName, formatDate, getDeviceTimeZone } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { DateFilterSheet } from './DateFilterSheet';
import { DistanceFilterSheet } from './DistanceFilterSheet';

export function PoolToolbar({ viewMode, poolFilters, now, onViewModeChange }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const { date, maxDistanceKm } = poolFilters.filters;
  const today = getLocalDate(now, getDeviceTimeZone());

  const viewOptions = ['list', 'map'].map((value) => ({ value, label: t(`pool.views.${value}`) }));
  const dateLabel = date ? (findRelativeDayName(date, today) ?? formatDate(date, 'D MMM')) : t('pool.date');
  const distanceLabel = maxDistanceKm ? t('units.kilometers', { value: maxDistanceKm }) : t('pool.distance');
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row isWrapping style={styles.toolbar}>
      <SegmentedControl
        label={t('pool.view')}
        options={viewOptions}
        value={viewMode}
        style={styles.viewControl}
        onChange={onViewModeChange}
      />
      <Row isWrapping style={styles.filters}>
        <Chip hasChevron label={dateLabel} isSelected={Boolean(date)} onPress={() => setOpenSheet('date')} />
        <Chip
          hasChevron
          label={distanceLabel}
          isSelected={Boolean(maxDistanceKm)}
          onPress={() => setOpenSheet('distance')}
        />
      </Row>
      {openSheet === 'date' && (
        <DateFilterSheet date={date} today={today} onSelect={poolFilters.setDate} onClose={closeSheet} />
      )}
      {openSheet === 'distance' && (
        <DistanceFilterSheet maxDistanceKm={maxDistanceKm} onSelect={poolFilters.setDistance} onClose={closeSheet} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { rowGap: SPACING.sm },
  filters: { flexShrink: 1 },
  viewControl: { flexGrow: 1 },
});
