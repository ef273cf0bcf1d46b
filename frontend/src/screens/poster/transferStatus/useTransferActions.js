import { Actor, canTransition, JobEventType, JobStatus } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobTemplates } from '../jobForm/useJobTemplates';
import { CancelSheet } from './CancelSheet';
import { DelaySheet } from './DelaySheet';
import { ReplaceDriverSheet } from './ReplaceDriverSheet';
import { WithdrawOfferSheet } from './WithdrawOfferSheet';

const SHEETS_BY_ACTION = {
  replace: ReplaceDriverSheet,
  withdraw: WithdrawOfferSheet,
  delay: DelaySheet,
  cancel: CancelSheet,
};

/**
 * Returns what the poster can do with `job`, as `{ name, label, icon, onPress, isBusy?, isDestructive? }`.
 * `primaryAction` is the likeliest next step, if there is one. `OpenSheet` is the sheet that an action opened.
 */
export function useTransferActions(job, now) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDuplicate, openReturnTrip, isOpeningReturnTrip } = useJobTemplates(job);
  const [openSheetName, setOpenSheetName] = useState(null);
  const isAllowed = (type) => canTransition(job, { type, actor: Actor.POSTER }, now);
  const openEditForm = () => navigation.navigate('EditJob', { jobId: job.id });

  const actions = [
    isAllowed(JobEventType.RELEASED_MANUAL) && { name: 'replace', icon: 'swap-horizontal', isPrimary: true },
    job.offeredDriverId && { name: 'withdraw', icon: 'layers-outline', isPrimary: true },
    isAllowed(JobEventType.EDITED) && { name: 'edit', icon: 'create-outline', isPrimary: true, onPress: openEditForm },
    isAllowed(JobEventType.DELAYED) && { name: 'delay', icon: 'time-outline', isPrimary: true },
    {
      name: 'returnTrip',
      icon: 'repeat',
      isPrimary: job.status === JobStatus.COMPLETED,
      isBusy: isOpeningReturnTrip,
      onPress: openReturnTrip,
    },
    { name: 'duplicate', icon: 'copy-outline', isPrimary: job.status === JobStatus.CANCELLED, onPress: openDuplicate },
    isAllowed(JobEventType.CANCELLED) && {
      name: 'cancel',
      icon: 'close-circle-outline',
      isPrimary: job.status === JobStatus.PROBLEM,
      isDestructive: true,
    },
  ]
    .filter(Boolean)
    .map((action) => ({
      label: t(`transfer.actions.${action.name}`),
      onPress: () => setOpenSheetName(action.name),
      ...action,
    }));

  const primaryAction = actions.find((action) => action.isPrimary);
  return {
    primaryAction,
    otherActions: actions.filter((action) => action !== primaryAction),
    OpenSheet: SHEETS_BY_ACTION[openSheetName],
    closeSheet: () => setOpenSheetName(null),
  };
}
