import { useTranslation } from 'react-i18next';
import { useRecentPlaces } from '../../hooks/usePlaces';
import { EmptyState, ErrorState, ListSkeleton } from '../ui';
import { PlaceList } from './PlaceList';

export function RecentPlaces({ reference, onSelect }) {
  const { t } = useTranslation();
  const { data: places, isFetched, refetch } = useRecentPlaces();

  if (!places) {
    return isFetched ? <ErrorState isCompact onRetry={refetch} /> : <ListSkeleton rowCount={3} />;
  }
  if (places.length === 0) {
    return <EmptyState isCompact icon="search" title={t('place.firstUseTitle')} message={t('place.firstUseMessage')} />;
  }
  return <PlaceList title={t('place.recent')} places={places} reference={reference} onSelect={onSelect} />;
}
