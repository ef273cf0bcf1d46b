import { foldText, PlaceKind } from '@kerbline/domain';
import { StyleSheet } from 'react-native';
import { formatDistance, joinDetails } from '../../i18n/format';
import { splitAddress } from '../../i18n/formatJob';
import { SPACING } from '../../theme';
import { Column, IconTile, Touchable, Typography } from '../ui';

const ICONS_BY_KIND = {
  [PlaceKind.RECENT]: 'time-outline',
  [PlaceKind.AIRPORT]: 'airplane-outline',
  [PlaceKind.TERMINAL]: 'airplane-outline',
  [PlaceKind.TOWN]: 'business-outline',
  [PlaceKind.HOTEL]: 'bed-outline',
  [PlaceKind.PORT]: 'boat-outline',
  [PlaceKind.STATION]: 'train-outline',
};

// The capture group keeps the separators in the result of split.
const WORD_SEPARATOR = /([\s,()–-]+)/;

function HighlightedName({ name, searchText }) {
  const terms = foldText(searchText)
    .split(WORD_SEPARATOR)
    .filter((term) => term !== '' && !WORD_SEPARATOR.test(term));
  const isMatch = (word) => terms.some((term) => foldText(word).startsWith(term));
  return (
    <Typography>
      {name.split(WORD_SEPARATOR).map((word, index) => (
        <Typography key={index} variant={terms.length === 0 || isMatch(word) ? 'bodySemibold' : 'body'}>
          {word}
        </Typography>
      ))}
    </Typography>
  );
}

export function PlaceItem({ place, searchText = '', distanceKm, onPress }) {
  const { title, subtitle } = splitAddress(place.address);
  const locality = subtitle || place.area;
  const distance = distanceKm > 0 && formatDistance(distanceKm);
  return (
    <Touchable aria-label={joinDetails(`${title}, ${locality}`, distance)} style={styles.item} onPress={onPress}>
      <IconTile tone="neutral" icon={ICONS_BY_KIND[place.kind] ?? 'location-outline'} />
      <Column isFlexible>
        <HighlightedName name={title} searchText={searchText} />
        <Typography variant="small" color="textSecondary">
          {locality}
        </Typography>
      </Column>
      {distance && (
        <Typography variant="small" color="textSecondary">
          {distance}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
});
