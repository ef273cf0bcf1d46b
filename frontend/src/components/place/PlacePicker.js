import { PlaceKind } from '@kerbline/domain';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useRef, useState } from 'react';
import { Modal } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useDefaultOrigin } from '../../hooks/usePlaces';
import { NavigationHeader } from '../ui';
import { PinEditor } from './PinEditor';
import { PinShortcuts } from './PinShortcuts';
import { PlaceSearch } from './PlaceSearch';

// The centre of an airfield or a town can be kilometres from where the driver meets the passenger.
const WIDE_PLACE_KINDS = [PlaceKind.AIRPORT, PlaceKind.TOWN];

/**
 * A full-screen address search that is open while mounted. `onSelect` receives `{ address, area, lat, lng, tz }`.
 *
 * `reference`, a `{ point, label }`, is what results are ranked by and measured from. With `isExactPointRequired`, an
 * airport or a town leads to the map first.
 */
export function PlacePicker({ title, subtitle, value, reference, isExactPointRequired, onSelect, onClose }) {
  const isMotionReduced = useIsMotionReduced();
  const defaultOrigin = useDefaultOrigin();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [draftPlace, setDraftPlace] = useState(null);
  const origin = reference?.point ?? value ?? defaultOrigin;
  const closePinEditor = () => setDraftPlace(null);

  function selectPlace(place) {
    if (isExactPointRequired && WIDE_PLACE_KINDS.includes(place.kind)) {
      setDraftPlace(place);
    } else {
      onSelect(place);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'slide'}
      // Android does not open the keyboard for autoFocus inside a Modal.
      onShow={() => inputRef.current?.focus()}
      onRequestClose={draftPlace ? closePinEditor : onClose}
    >
      {/* The Modal covers the tab bar, so its screens must not leave room for it. */}
      <BottomTabBarHeightContext value={undefined}>
        {draftPlace ? (
          <PinEditor title={title} place={draftPlace} origin={origin} onConfirm={onSelect} onBack={closePinEditor} />
        ) : (
          <PlaceSearch
            header={<NavigationHeader title={title} subtitle={subtitle} onBack={onClose} />}
            inputRef={inputRef}
            text={text}
            origin={origin}
            reference={reference}
            onChangeText={setText}
            onSelect={selectPlace}
          >
            <PinShortcuts text={text.trim()} currentPlace={value} onEditPin={setDraftPlace} />
          </PlaceSearch>
        )}
      </BottomTabBarHeightContext>
    </Modal>
  );
}
