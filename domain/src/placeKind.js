/** The `kind` of a place in the API. `recent` is an address from one of the user's own jobs. */
export const PlaceKind = Object.freeze({
  RECENT: 'recent',
  AIRPORT: 'airport',
  TERMINAL: 'terminal',
  TOWN: 'town',
  HOTEL: 'hotel',
  PORT: 'port',
  STATION: 'station',
  STREET: 'street',
  OTHER: 'other',
});
