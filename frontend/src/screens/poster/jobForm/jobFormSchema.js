import { getDistanceKm, jobFieldsSchema, parseAmount } from '@kerbline/domain';
import { z } from 'zod';
import { fromPhoneInput } from '../../../components/form';
import { getDeviceTimeZone } from '../../../i18n/format';
import { parsePickupTimeInput } from './pickupTimeInput';

function isSameStop(pickup, dropoff) {
  return pickup.address === dropoff.address && getDistanceKm(pickup, dropoff) === 0;
}

/** The form has one field for the address, area and coordinates of a stop. */
function toFormFieldName(jobFieldName) {
  return jobFieldName.replace(/(Address|Area|Lat|Lng)$/, '');
}

/** Converts the form's values to the API's fields. `inputErrors` has a code for each value that cannot be converted. */
export function convertFormValues({ pickup, dropoff, ...values }) {
  const time = parsePickupTimeInput(values.pickupAt, pickup?.tz ?? getDeviceTimeZone());
  const earnings = parseAmount(values.earnings);
  const fee = parseAmount(values.fee);
  return {
    fields: {
      ...values,
      pickupAddress: pickup?.address,
      pickupArea: pickup?.area,
      pickupLat: pickup?.lat,
      pickupLng: pickup?.lng,
      dropoffAddress: dropoff?.address,
      dropoffArea: dropoff?.area,
      dropoffLat: dropoff?.lat,
      dropoffLng: dropoff?.lng,
      pickupAt: time.pickupAt,
      earnings: earnings.amount,
      fee: fee.amount,
      passengerPhone: fromPhoneInput(values.passengerPhone),
    },
    inputErrors: {
      ...(!pickup && { pickup: 'required' }),
      ...(!dropoff && { dropoff: 'required' }),
      ...(pickup && dropoff && isSameStop(pickup, dropoff) && { dropoff: 'same_as_pickup' }),
      ...(time.errorCode && { pickupAt: time.errorCode }),
      ...(earnings.errorCode && { earnings: earnings.errorCode }),
      ...(fee.errorCode && { fee: fee.errorCode }),
    },
  };
}

/**
 * Returns a schema that parses the form's values to the job fields and `offeredDriverId`, and reports all errors at
 * once. `getRuleErrors(fields)` applies the domain's rules that need the clock or the stored job.
 */
export function createJobFormSchema(getRuleErrors) {
  return z.transform((values, context) => {
    const { fields, inputErrors } = convertFormValues(values);
    const { data, error } = jobFieldsSchema.safeParse(fields);
    const schemaErrors = Object.fromEntries(
      (error?.issues ?? []).map(({ path, message }) => [toFormFieldName(path[0]), message]),
    );

    for (const [field, message] of Object.entries({ ...getRuleErrors(fields), ...schemaErrors, ...inputErrors })) {
      context.issues.push({ code: 'custom', path: [field], message, input: values[field] });
    }
    return { ...data, offeredDriverId: values.offeredDriverId };
  });
}
