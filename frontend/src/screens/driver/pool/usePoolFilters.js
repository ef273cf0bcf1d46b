import { useMemo, useState } from 'react';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { readPosition } from '../../../services/readPosition';

// Three decimals are about 100 m, so GPS noise does not change the query key.
function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Holds the pool's `filters` in the form that `GET /pool` takes. */
export function usePoolFilters() {
  const { location } = useAdapters();
  const [date, setDate] = useState(null);
  const [maxDistanceKm, setMaxDistanceKm] = useState(null);
  const [position, setPosition] = useState(null);

  const filters = useMemo(
    () => ({ ...(date && { date }), ...(maxDistanceKm && { maxDistanceKm, ...roundPosition(position) }) }),
    [date, maxDistanceKm, position],
  );

  function setDistance(distanceKm, origin) {
    setMaxDistanceKm(distanceKm);
    setPosition(origin);
  }

  function clearFilters() {
    setDate(null);
    setMaxDistanceKm(null);
  }

  async function refreshPosition() {
    const currentPosition = maxDistanceKm && (await readPosition(location));
    if (currentPosition) {
      setPosition(currentPosition);
    }
  }
  useOnForeground(refreshPosition);

  return { filters, hasFilters: Boolean(date || maxDistanceKm), setDate, setDistance, clearFilters, refreshPosition };
}
