import { Role } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIbanEnding } from '../../components/PayoutAccountItem';
import { ListCard, ListItem, SectionHeader, SwitchItem } from '../../components/ui';
import { useAdapters } from '../../context/AdaptersContext';
import { usePayoutAccount } from '../../hooks/useEarnings';
import { usePermission } from '../../hooks/usePermission';
import { useUpdateProfile } from '../../hooks/useProfileMutations';
import { formatPhone } from '../../i18n/format';
import { PermissionStatus } from '../../services/permissionStatus';
import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';

function NotificationPermissionItem() {
  const { t } = useTranslation();
  const { localNotifications, system } = useAdapters();
  const { status, requestPermission } = usePermission(localNotifications);
  const isGranted = status === PermissionStatus.GRANTED;
  return (
    <ListItem
      icon="notifications-outline"
      title={t('profile.notifications')}
      subtitle={status && !isGranted && t(`profile.notificationHints.${status}`)}
      value={status && (isGranted ? t('profile.on') : t('profile.off'))}
      onPress={() => (status === PermissionStatus.UNDETERMINED ? requestPermission() : system.openSettings())}
    />
  );
}

function BankAccountItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: account } = usePayoutAccount();
  return (
    <ListItem
      icon="business-outline"
      title={t('bank.title')}
      value={account === null ? t('profile.add') : account && formatIbanEnding(account)}
      onPress={() => navigation.navigate('BankAccount')}
    />
  );
}

export function AccountSection({ user }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('profile.account')} />
      <ListCard>
        <ListItem
          icon="call-outline"
          title={t('form.phone')}
          value={formatPhone(user.phone)}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {user.isWhatsappAvailable && (
          <SwitchItem
            icon="logo-whatsapp"
            title={t(`profile.whatsapp.${user.role}`)}
            subtitle={t(`profile.whatsappHints.${user.role}`)}
            isOn={user.whatsappOptIn}
            isDisabled={updateProfile.isPending}
            onChange={(whatsappOptIn) => updateProfile.mutate({ whatsappOptIn })}
          />
        )}
        <NotificationPermissionItem />
        {user.role === Role.DRIVER ? (
          <BankAccountItem />
        ) : (
          <ListItem icon="people-outline" title={t('profile.fleet')} onPress={() => navigation.navigate('Fleet')} />
        )}
        <ListItem
          icon="language-outline"
          title={t('profile.language')}
          value={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </ListCard>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </>
  );
}
