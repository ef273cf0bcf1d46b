import { addressSchema, createOptionalSchema, getDistanceKm, PlaceKind } from '@kerbline/domain';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiForm } from '../../hooks/useApiForm';
import { buildNearestPlaceQueryOptions } from '../../hooks/usePlaces';
import { FormTextField } from '../form';
import { Button, Column, NavigationHeader, Screen, ToastHost } from '../ui';
import { PinMap } from './PinMap';

// Within this distance of the chosen place, the pin keeps that place's area name.
const SAME_AREA_RADIUS_KM = 1;

const REQUIRED_ADDRESS_SCHEMA = z.object({ address: addressSchema });
const OPTIONAL_ADDRESS_SCHEMA = z.object({ address: createOptionalSchema(addressSchema) });

const HINT_KEYS_BY_KIND = { [PlaceKind.AIRPORT]: 'place.airportHint', [PlaceKind.TOWN]: 'place.townHint' };

/**
 * The map step of PlacePicker. A `place` without coordinates is a typed address: its pin starts at `origin` and must
 * be moved. If its address is empty too, the nearest place's address is the default.
 */
export function PinEditor({ title, place, origin, onConfirm, onBack }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isLocated = place.lat !== undefined;
  const hasDefaultAddress = place.address === '';
  const [movedPoint, setMovedPoint] = useState(null);
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);
  const isPinMissing = !isLocated && !movedPoint;
  const { data: nearestPlace } = useQuery({
    ...buildNearestPlaceQueryOptions(movedPoint ?? {}),
    enabled: movedPoint !== null,
    placeholderData: keepPreviousData,
  });

  async function resolvePlace({ address }) {
    if (!movedPoint) {
      return { ...place, address };
    }
    const nearest = await queryClient.fetchQuery(buildNearestPlaceQueryOptions(movedPoint));
    const isInSameArea = isLocated && getDistanceKm(place, movedPoint) < SAME_AREA_RADIUS_KM;
    const { area } = isInSameArea ? place : nearest;
    return { ...movedPoint, address: address ?? nearest.address, area, tz: nearest.tz };
  }

  const { form, mutation, submitForm } = useApiForm({
    schema: hasDefaultAddress ? OPTIONAL_ADDRESS_SCHEMA : REQUIRED_ADDRESS_SCHEMA,
    defaultValues: { address: place.address },
    sendValues: resolvePlace,
    onSuccess: (pinnedPlace) => onConfirm(pinnedPlace),
  });

  function confirmPin() {
    setHasTriedToConfirm(true);
    return isPinMissing ? undefined : submitForm();
  }

  const footer = (
    <Column gap="md">
      <FormTextField
        form={form}
        name="address"
        label={t('place.addressLabel')}
        placeholder={hasDefaultAddress ? nearestPlace?.address : undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Button label={t('place.useAddress')} isBusy={mutation.isPending} onPress={confirmPin} />
    </Column>
  );
  const hasError = hasTriedToConfirm && isPinMissing;
  return (
    <>
      <Screen header={<NavigationHeader title={title} onBack={onBack} />} footer={footer}>
        <PinMap
          point={movedPoint ?? (isLocated ? place : origin)}
          isZoomedOut={!isLocated}
          label={nearestPlace && t('place.near', { name: nearestPlace.name })}
          hint={t(hasError ? 'place.pinRequired' : (HINT_KEYS_BY_KIND[place.kind] ?? 'place.addressHint'))}
          hasError={hasError}
          onMove={setMovedPoint}
        />
      </Screen>
      <ToastHost />
    </>
  );
}
