import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceSuggestions } from '../../hooks/usePlaces';
import { Banner, ErrorState, ListSkeleton } from '../ui';
import { PlaceList } from './PlaceList';

/** The states without results are short, so that the way to the map stays above the keyboard. */
export function PlaceSuggestions({ text, origin, reference, onSelect }) {
  const { t } = useTranslation();
  const { query, isCurrent } = usePlaceSuggestions(text, origin);
  const places = query.data;

  if (places?.length > 0) {
    return (
      <PlaceList
        title={t('place.suggestions')}
        places={places}
        searchText={text}
        reference={reference}
        onSelect={onSelect}
      />
    );
  }
  if (!isCurrent || !query.isFetched) {
    return <ListSkeleton rowCount={2} />;
  }
  if (!places) {
    return (
      <View>
        <ErrorState isCompact onRetry={query.refetch} />
      </View>
    );
  }
  // The backend matches a single letter against recent addresses only.
  if (text.length === 1) {
    return null;
  }
  return (
    <Banner tone="neutral" icon="search" title={t('place.noResultsTitle')} message={t('place.noResultsMessage')} />
  );
}
