import { getDistanceKm } from '@kerbline/domain';
import { ListCard, SectionHeader } from '../ui';
import { PlaceItem } from './PlaceItem';

export function PlaceList({ title, places, searchText, reference, onSelect }) {
  return (
    <>
      <SectionHeader title={title} detail={reference?.label} />
      <ListCard>
        {places.map((place, index) => (
          <PlaceItem
            key={`${index}:${place.address}`}
            place={place}
            searchText={searchText}
            distanceKm={reference && getDistanceKm(reference.point, place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListCard>
    </>
  );
}
