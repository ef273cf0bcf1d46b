import { useTranslation } from 'react-i18next';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { joinDetails } from '../i18n/format';
import { Badge, IconTile, ListItem } from './ui';

const VISIBLE_CHARACTER_COUNT = 4;

/** "•••• 4821". */
export function formatIbanEnding({ iban }) {
  return `•••• ${iban.slice(-VISIBLE_CHARACTER_COUNT)}`;
}

/** A ListItem for a saved payout `account`, with its verification state. */
export function PayoutAccountItem({ account, subtitle, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const badge = account.verified ? { tone: 'success', label: t('bank.verified') } : { label: t('bank.unverified') };
  return (
    <ListItem
      leading={<IconTile icon="business-outline" />}
      title={`IBAN ${formatIbanEnding(account)}`}
      subtitle={joinDetails(subtitle, isNarrow && badge.label)}
      trailing={!isNarrow && <Badge {...badge} />}
      onPress={onPress}
    />
  );
}
