import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RequestSheet } from '../../../components/RequestSheet';
import { Button, Column, Gradient, IconButton, Row, Typography } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { useRegenerateInviteCode } from '../../../hooks/useFleet';
import { showErrorToast, showSuccessToast } from '../../../services/toasts';
import { SPACING } from '../../../theme';

function NewCodeSheet({ onClose }) {
  const { t } = useTranslation();
  const mutation = useRegenerateInviteCode();
  return (
    <RequestSheet
      title={t('fleet.newCodeTitle')}
      message={t('fleet.newCodeMessage')}
      confirmLabel={t('fleet.newCodeConfirm')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function InviteCard({ inviteCode, companyName }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function copyCode() {
    system.copyText(inviteCode).then(() => showSuccessToast(t('fleet.copied')), showErrorToast);
  }

  function shareInvite() {
    system.shareText(t('fleet.inviteText', { companyName, inviteCode })).catch(showErrorToast);
  }

  return (
    <Gradient isCard>
      <Column gap="xs">
        <Typography variant="sectionLabel" color="onGradientSecondary">
          {t('fleet.inviteCode')}
        </Typography>
        <Typography selectable adjustsFontSizeToFit numberOfLines={1} variant="monoLarge" color="onGradient">
          {inviteCode}
        </Typography>
        <Typography variant="small" color="onGradientSecondary">
          {t('fleet.inviteHint')}
        </Typography>
      </Column>
      <IconButton
        variant="plain"
        icon="refresh"
        color="onGradient"
        label={t('fleet.newCode')}
        style={styles.newCode}
        onPress={() => setIsSheetOpen(true)}
      />
      <Row isWrapping style={styles.actions}>
        <Button
          variant="gradientInset"
          icon="copy-outline"
          label={t('fleet.copy')}
          style={styles.copyButton}
          onPress={copyCode}
        />
        <Button
          variant="onGradient"
          icon="share-outline"
          label={t('fleet.share')}
          style={styles.shareButton}
          onPress={shareInvite}
        />
      </Row>
      {isSheetOpen && <NewCodeSheet onClose={() => setIsSheetOpen(false)} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  newCode: { position: 'absolute', top: 0, right: SPACING.xs },
  actions: { marginTop: SPACING.sm },
  copyButton: { flexGrow: 1 },
  shareButton: { flexGrow: 4 },
});
