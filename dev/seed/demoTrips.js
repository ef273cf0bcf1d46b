import { estimateRoute, PaymentMethod, VehicleClass } from '@kerbline/domain';

function createStop(address, lat, lng, area = address.split(', ').at(-1)) {
  return { address, area, lat, lng };
}

const AIRPORT = createStop('Malta International Airport, Arrivals, Luqa', 35.8494, 14.4957, 'Malta Airport');
const HILTON = createStop("Hilton Malta, Vjal Portomaso, St Julian's", 35.922085, 14.493313);
const WESTIN = createStop("The Westin Dragonara, Triq id-Dragunara, St Julian's", 35.9255, 14.4917);
const PHOENICIA = createStop('The Phoenicia, The Mall, Floriana', 35.8958, 14.507);
const CRUISE_PORT = createStop('Valletta Cruise Port, Pinto Wharf, Floriana', 35.8905, 14.5085, 'Valletta');
const XARA_PALACE = createStop('The Xara Palace, Misraħ il-Kunsill, Mdina', 35.8853, 14.4042);
const GOZO_FERRY = createStop('Gozo Ferry Terminal, Triq il-Marfa, Ċirkewwa', 35.9877, 14.3285);
const GOLDEN_SANDS = createStop('Radisson Blu Golden Sands, Golden Bay, Mellieħa', 35.9355, 14.3424);
const SLIEMA_PALACE = createStop('AX The Palace, Triq il-Kbira, Sliema', 35.9124, 14.5033);
const DOUBLETREE = createStop('DoubleTree by Hilton, Triq id-Dolmen, Qawra', 35.9539, 14.4178);
const FISHING_HARBOUR = createStop('Marsaxlokk Harbour, Xatt is-Sajjieda, Marsaxlokk', 35.8416, 14.5447);
const MARINA = createStop('Grand Harbour Marina, Xatt il-Forn, Birgu', 35.8884, 14.5204);
const CORINTHIA = createStop('Corinthia Palace, Vjal De Paule, Attard', 35.894, 14.4492);

const TRIPS = [
  { pickup: AIRPORT, dropoff: HILTON, flightNumber: 'KM 101', notes: 'Meet in Arrivals with a name sign.' },
  { pickup: SLIEMA_PALACE, dropoff: AIRPORT, notes: 'The guests will wait in the lobby.' },
  { pickup: AIRPORT, dropoff: GOZO_FERRY, flightNumber: 'LH 1310', notes: 'Connecting to the next Gozo ferry.' },
  { pickup: CRUISE_PORT, dropoff: XARA_PALACE, notes: 'Meet at the terminal exit.' },
  { pickup: AIRPORT, dropoff: GOLDEN_SANDS, flightNumber: 'TK 1369', notes: 'One child seat, please.' },
  { pickup: WESTIN, dropoff: FISHING_HARBOUR },
  { pickup: AIRPORT, dropoff: PHOENICIA, flightNumber: 'BA 2614' },
  { pickup: DOUBLETREE, dropoff: AIRPORT, notes: 'Two sets of diving equipment.' },
  { pickup: CORINTHIA, dropoff: MARINA, notes: 'Call on arrival; reception will fetch the guests.' },
  { pickup: AIRPORT, dropoff: SLIEMA_PALACE, flightNumber: 'KM 479' },
  { pickup: GOZO_FERRY, dropoff: WESTIN, notes: 'Arriving on foot from the Mġarr ferry.' },
  { pickup: HILTON, dropoff: CRUISE_PORT },
  { pickup: AIRPORT, dropoff: XARA_PALACE, flightNumber: 'EK 109', notes: 'Returning guests. Still water, please.' },
];

const PASSENGER_NAMES = [
  'Eleanor Whitfield',
  'Jonas Becker',
  'Elif Yılmaz',
  'Chiara Romano',
  'Henrik Lindqvist',
  'Amélie Fournier',
  'Tomasz Kowalski',
  'Priya Raman',
  "Seán O'Connell",
  'Marta Ferreira',
];

const TARIFFS_BY_VEHICLE_CLASS = {
  [VehicleClass.SEDAN]: { baseEuros: 24, eurosPerKm: 1.6, minPassengers: 1 },
  [VehicleClass.VAN]: { baseEuros: 38, eurosPerKm: 2.2, minPassengers: 4 },
  [VehicleClass.MINIBUS]: { baseEuros: 70, eurosPerKm: 3, minPassengers: 11 },
  [VehicleClass.LUXURY]: { baseEuros: 80, eurosPerKm: 3.5, minPassengers: 1 },
};
const FEE_RATE = 0.15;

function buildStopFields(prefix, { address, area, lat, lng }) {
  return { [`${prefix}Address`]: address, [`${prefix}Area`]: area, [`${prefix}Lat`]: lat, [`${prefix}Lng`]: lng };
}

/** Returns the fields of a new job except `id` and `pickupAt`. The same `variant` always gives the same trip. */
export function buildTripFields(variant, vehicleClass) {
  const { pickup, dropoff, flightNumber, notes } = TRIPS[variant % TRIPS.length];
  const { baseEuros, eurosPerKm, minPassengers } = TARIFFS_BY_VEHICLE_CLASS[vehicleClass];
  const euros = Math.round(baseEuros + eurosPerKm * estimateRoute(pickup, dropoff).distanceKm);
  const passengers = minPassengers + (variant % 3);
  const passengerIndex = variant % PASSENGER_NAMES.length;
  return {
    ...buildStopFields('pickup', pickup),
    ...buildStopFields('dropoff', dropoff),
    flightNumber,
    notes,
    vehicleClass,
    passengers,
    luggage: passengers - (variant % 2),
    earnings: euros * 100,
    fee: Math.round(euros * FEE_RATE) * 100,
    currency: 'EUR',
    paymentMethod: variant % 4 === 3 ? PaymentMethod.CASH : PaymentMethod.CARD,
    passengerName: PASSENGER_NAMES[passengerIndex],
    // Ofcom reserves this range for fiction.
    passengerPhone: `+44770090010${passengerIndex}`,
  };
}
