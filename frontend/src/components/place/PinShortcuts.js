import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListItem } from '../ui';

/** The ways from the search to the map: with the typed `text`, with `currentPlace`, or with no address. */
export function PinShortcuts({ text, currentPlace, onEditPin }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {currentPlace && text === '' && (
        <ListItem
          leading={<IconTile icon="create-outline" />}
          title={t('place.adjustCurrent')}
          subtitle={currentPlace.address}
          onPress={() => onEditPin(currentPlace)}
        />
      )}
      <ListItem
        leading={<IconTile icon="map-outline" />}
        title={text === '' ? t('place.chooseOnMap') : t('place.pinTypedAddress')}
        subtitle={text}
        onPress={() => onEditPin({ address: text })}
      />
    </ListCard>
  );
}
