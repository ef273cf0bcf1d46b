import { addMinutes, getDelayErrors, getMinutesBetween, JobEventType } from '@kerbline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RequestSheet } from '../../../components/RequestSheet';
import { Banner, Card, SegmentedControl } from '../../../components/ui';
import { formatAmount, formatDuration } from '../../../i18n/format';
import { getServerNow } from '../../../services/serverClock';
import { formatDriverName } from '../formatPostedJob';
import { PickupTimeFields } from '../jobForm/PickupTimeFields';
import { parsePickupTimeInput, toPickupTimeInput } from '../jobForm/pickupTimeInput';
import { usePosterEventForm } from './usePosterEventForm';

const PRESET_DELAYS_MINUTES = [15, 30, 60, 120];
const DEFAULT_DELAY_MINUTES = 30;

function createDelaySchema(job) {
  const pickupAtSchema = z.transform((input, context) => {
    const { pickupAt, errorCode } = parsePickupTimeInput(input, job.tz);
    const message = errorCode ?? getDelayErrors(job, pickupAt, getServerNow()).pickupAt;
    if (message) {
      context.issues.push({ code: 'custom', message, input });
    }
    return pickupAt;
  });
  return z.object({ pickupAt: pickupAtSchema });
}

function buildDelayedInput(job, delayMinutes) {
  return toPickupTimeInput(addMinutes(job.pickupAt, delayMinutes), job.tz);
}

function DelayPresets({ form, job }) {
  const { t } = useTranslation();
  const input = useWatch({ control: form.control, name: 'pickupAt' });
  const { pickupAt } = parsePickupTimeInput(input, job.tz);
  return (
    <SegmentedControl
      isOnSurface
      label={t('transfer.delay.presets')}
      options={PRESET_DELAYS_MINUTES.map((value) => ({ value, label: `+${formatDuration(value)}` }))}
      value={Math.ceil(getMinutesBetween(job.pickupAt, pickupAt))}
      onChange={(delayMinutes) =>
        form.setValue('pickupAt', buildDelayedInput(job, delayMinutes), { shouldValidate: true })
      }
    />
  );
}

export function DelaySheet({ job, onClose }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = usePosterEventForm({
    job,
    type: JobEventType.DELAYED,
    schema: createDelaySchema(job),
    defaultValues: { pickupAt: buildDelayedInput(job, DEFAULT_DELAY_MINUTES) },
    successMessage: t('transfer.delay.done'),
    onSent: onClose,
  });
  const values = { name: formatDriverName(job), fee: formatAmount(job.fee, job.currency) };
  return (
    <RequestSheet
      title={t('transfer.delay.title')}
      confirmLabel={t('transfer.delay.confirm')}
      isBusy={mutation.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <Banner
        tone="primary"
        message={t(job.fee > 0 ? 'transfer.delay.outcome' : 'transfer.delay.outcomeWithoutFee', values)}
      />
      <DelayPresets form={form} job={job} />
      <Card isFlush>
        <PickupTimeFields form={form} timeZone={job.tz} />
      </Card>
    </RequestSheet>
  );
}
