import { getDropoffPoint, getPickupPoint, PaymentMethod, VehicleClass } from '@kerbline/domain';
import { toPhoneInput } from '../../../components/form';
import { formatAmount, getDeviceCurrency } from '../../../i18n/format';
import { EMPTY_PICKUP_TIME, toPickupTimeInput } from './pickupTimeInput';

export function buildBlankValues(currency = getDeviceCurrency()) {
  return {
    pickup: null,
    dropoff: null,
    pickupAt: EMPTY_PICKUP_TIME,
    passengerName: '',
    flightNumber: '',
    passengers: 1,
    luggage: 1,
    vehicleClass: VehicleClass.SEDAN,
    earnings: '',
    fee: '',
    currency,
    paymentMethod: PaymentMethod.CARD,
    passengerPhone: toPhoneInput(),
    notes: '',
    offeredDriverId: null,
  };
}

export function buildEditValues(job) {
  return {
    pickup: { ...getPickupPoint(job), address: job.pickupAddress, area: job.pickupArea, tz: job.tz },
    dropoff: { ...getDropoffPoint(job), address: job.dropoffAddress, area: job.dropoffArea },
    pickupAt: toPickupTimeInput(job.pickupAt, job.tz),
    passengerName: job.passengerName ?? '',
    flightNumber: job.flightNumber ?? '',
    passengers: job.passengers,
    luggage: job.luggage,
    vehicleClass: job.vehicleClass,
    earnings: formatAmount(job.earnings, job.currency),
    fee: formatAmount(job.fee, job.currency),
    currency: job.currency,
    paymentMethod: job.paymentMethod,
    passengerPhone: toPhoneInput(job.passengerPhone),
    notes: job.notes ?? '',
    offeredDriverId: null,
  };
}

/** The date is left empty, so that an unchanged copy cannot be posted by mistake. */
export function buildDuplicateValues(job) {
  const values = buildEditValues(job);
  return { ...values, pickupAt: { ...EMPTY_PICKUP_TIME, time: values.pickupAt.time } };
}

export function buildReturnTripValues(job, dropoffTimeZone) {
  const values = buildEditValues(job);
  return {
    ...values,
    pickup: { ...values.dropoff, tz: dropoffTimeZone },
    dropoff: values.pickup,
    pickupAt: EMPTY_PICKUP_TIME,
    flightNumber: '',
  };
}
