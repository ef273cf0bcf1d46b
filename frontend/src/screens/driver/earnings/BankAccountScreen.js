import { normalizeIban, payoutAccountSchema } from '@kerbline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen, FormTextField } from '../../../components/form';
import { PayoutAccountItem } from '../../../components/PayoutAccountItem';
import { Banner, Column, Icon, ListCard, ListSkeleton, Row, SectionHeader, Typography } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';
import { usePayoutAccount } from '../../../hooks/useEarnings';
import { useCurrentUser } from '../../../hooks/useProfile';
import { savePayoutAccount } from '../../../services/earningsApi';
import { queryKeys } from '../../../services/queryKeys';
import { showSuccessToast } from '../../../services/toasts';
import { SPACING } from '../../../theme';

const NOTE_ICONS = { card: 'card-outline', cash: 'cash-outline', privacy: 'lock-closed-outline' };

function CurrentAccount() {
  const { t } = useTranslation();
  const { data: account, isFetched, refetch } = usePayoutAccount();
  if (account === undefined) {
    return isFetched ? (
      <Banner
        icon="refresh-outline"
        title={t('bank.loadFailed')}
        message={t('common.tapToRetry')}
        onPress={() => refetch()}
      />
    ) : (
      <ListSkeleton rowCount={1} />
    );
  }
  if (account === null) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('bank.current')} />
      <ListCard>
        <PayoutAccountItem account={account} subtitle={account.holderName} />
      </ListCard>
    </>
  );
}

export function BankAccountScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();

  function handleSaved(account) {
    queryClient.setQueryData(queryKeys.payoutAccount, account);
    showSuccessToast(t('bank.saved'));
  }

  const apiForm = useApiForm({
    schema: payoutAccountSchema,
    defaultValues: { holderName: user.displayName, iban: '' },
    sendValues: savePayoutAccount,
    onSuccess: handleSaved,
  });
  const { form, submitForm } = apiForm;

  // Grouping while the user types would move the caret.
  function groupIban() {
    form.setValue('iban', normalizeIban(form.getValues('iban')).replace(/.{4}(?=.)/g, '$& '));
  }

  return (
    <FormScreen apiForm={apiForm} title={t('bank.title')} submitLabel={t('bank.save')}>
      <CurrentAccount />
      <SectionHeader title={t('bank.new')} style={styles.newAccountHeader} />
      <FormTextField
        form={form}
        name="holderName"
        label={t('bank.holder')}
        autoComplete="name"
        autoCapitalize="words"
        nextField="iban"
      />
      <FormTextField
        multiline
        form={form}
        name="iban"
        variant="mono"
        label="IBAN"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onBlur={groupIban}
        onSubmit={submitForm}
      />
      <Column gap="md" style={styles.notes}>
        {Object.entries(NOTE_ICONS).map(([key, icon]) => (
          <Row key={key} gap="md" align="flex-start">
            <Icon name={icon} size={18} color="textSecondary" />
            <Typography variant="small" color="textSecondary" style={styles.note}>
              {t(`bank.notes.${key}`)}
            </Typography>
          </Row>
        ))}
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  newAccountHeader: { marginTop: SPACING.lg },
  notes: { marginTop: 'auto', paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
  note: { flex: 1 },
});
