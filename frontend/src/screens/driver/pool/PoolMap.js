import { getPickupPoint } from '@kerbline/domain';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { buildRouteLine, FittedMap } from '../../../components/map';
import { Banner, Column, ConnectivityBanner, useScreenInsets } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { buildJobQueryOptions } from '../../../hooks/useJob';
import { SPACING } from '../../../theme';
import { LocateButton } from './LocateButton';
import { createPinLister } from './poolClusters';
import { buildPoolMarkers } from './poolMarkers';
import { SelectedJobCard } from './SelectedJobCard';

const MAX_JOB_COUNT = 1000;
const SELECTED_CARD_HEIGHT = 156;
const PIN_PADDING = 64;
const NEARBY_DEGREES = 0.05;

function useAllPages({ items, hasNextPage, isFetchingNextPage, isError, loadNextPage }) {
  const shouldLoad = hasNextPage && !isFetchingNextPage && !isError && items.length < MAX_JOB_COUNT;
  useEffect(() => {
    if (shouldLoad) {
      loadNextPage();
    }
  }, [shouldLoad, loadNextPage]);
}

/** The list has no route geometry, so the selected job's detail is loaded for it. */
function useRouteLines(selectedJob) {
  const [detailQuery] = useQueries({ queries: selectedJob ? [buildJobQueryOptions(selectedJob.id)] : [] });
  const job = detailQuery?.data ?? selectedJob;
  return useMemo(() => (job ? [buildRouteLine(job)] : []), [job]);
}

export function PoolMap({ jobs, query, poolFilters, now, toolbar }) {
  const { t } = useTranslation();
  const { contentBottom } = useScreenInsets();
  const windowSize = useWindowDimensions();
  const [camera, setCamera] = useState(null);
  const [focus, setFocus] = useState({ sequenceNumber: 0 });
  const [position, setPosition] = useState(null);
  const [selectedJobId, setSelectedJobId] = useState(null);
  const [cardHeight, setCardHeight] = useState(SELECTED_CARD_HEIGHT);
  useAllPages(query);

  const listPins = useMemo(() => createPinLister(jobs), [jobs]);
  const pins = camera ? listPins(camera, windowSize) : [];
  const selectedJob = jobs.find(({ id }) => id === selectedJobId);
  const lines = useRouteLines(selectedJob);
  const hasRoomForToolbar = !useIsNarrowLayout() || !selectedJob;

  function focusPoints(points) {
    setFocus({ points, filters: poolFilters.filters, sequenceNumber: focus.sequenceNumber + 1 });
  }

  function handlePinPress(pin) {
    if (pin.isSeparable) {
      focusPoints(pin.jobs.map(getPickupPoint));
    } else {
      setSelectedJobId(pin.jobs[0].id);
    }
  }

  function showPosition({ lat, lng }) {
    setPosition({ lat, lng });
    focusPoints([-NEARBY_DEGREES, NEARBY_DEGREES].map((delta) => ({ lat: lat + delta, lng: lng + delta })));
  }

  return (
    <>
      <Column gap="md" style={styles.header}>
        <ConnectivityBanner query={query} />
        {hasRoomForToolbar && toolbar}
        {query.hasNextPage && query.items.length >= MAX_JOB_COUNT && (
          <Banner tone="neutral" message={t('pool.mapLimit', { limit: MAX_JOB_COUNT })} />
        )}
      </Column>
      <FittedMap
        isInteractive
        label={t('pool.mapLabel')}
        fitPoints={focus.filters === poolFilters.filters ? focus.points : jobs.map(getPickupPoint)}
        fitKey={JSON.stringify([poolFilters.filters, focus.sequenceNumber])}
        padding={{
          top: PIN_PADDING,
          left: PIN_PADDING,
          right: PIN_PADDING,
          bottom: contentBottom + SELECTED_CARD_HEIGHT + PIN_PADDING,
        }}
        attributionInset={contentBottom + (selectedJob ? cardHeight : 0)}
        markers={buildPoolMarkers({ pins, selectedJob, position, onPinPress: handlePinPress })}
        lines={lines}
        style={styles.map}
        onCameraChange={(nextCamera) => setCamera(nextCamera)}
        onPress={() => setSelectedJobId(null)}
      >
        <LocateButton style={styles.locateButton} onLocate={showPosition} />
        {selectedJob && (
          <SelectedJobCard
            job={selectedJob}
            pinJobs={pins.find((pin) => pin.jobs.includes(selectedJob))?.jobs ?? []}
            now={now}
            onSelect={setSelectedJobId}
            onCardLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          />
        )}
      </FittedMap>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  map: { flex: 1 },
  locateButton: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
