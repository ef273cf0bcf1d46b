import { Role } from '@kerbline/domain';
import Constants from 'expo-constants';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NotificationBell } from '../../components/NotificationBell';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  ConnectivityBanner,
  NavigationHeader,
  Row,
  ScrollScreen,
  Typography,
} from '../../components/ui';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useProfileQuery } from '../../hooks/useProfile';
import { joinDetails } from '../../i18n/format';
import { AccountSection } from './AccountSection';
import { DeletionSheet } from './DeletionSheet';
import { DriverSection } from './DriverSection';
import { SignOutSheet } from './SignOutSheet';
import { VehicleSection } from './VehicleSection';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const query = useProfileQuery();
  const scrollRef = useRef(null);
  const [openSheet, setOpenSheet] = useState(null);
  const user = query.data;
  const isDriver = user.role === Role.DRIVER;
  const closeSheet = () => setOpenSheet(null);

  function showDeletionNotice() {
    closeSheet();
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScrollScreen
      header={
        <NavigationHeader variant="tab" title={t('tabs.Profile')}>
          <NotificationBell />
        </NavigationHeader>
      }
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      <ConnectivityBanner query={query} />
      {user.deletionRequestedAt && (
        <Banner
          tone="danger"
          icon="trash-outline"
          title={t('deletion.pendingTitle')}
          message={t('deletion.pendingMessage')}
        />
      )}
      <Card>
        <Row gap="md">
          {!isNarrow && <Avatar isProminent name={user.displayName} />}
          <Column isFlexible>
            <Typography variant="heading2" numberOfLines={3}>
              {user.displayName}
            </Typography>
            <Typography variant="small" color="textSecondary">
              {joinDetails(t(`auth.roles.${user.role}`), user.companyName ?? user.fleets[0]?.companyName)}
            </Typography>
          </Column>
          <Button
            variant="link"
            label={t('common.edit')}
            style={styles.editButton}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
      </Card>
      {isDriver && <VehicleSection vehicle={user.vehicle} />}
      <AccountSection user={user} />
      {isDriver && <DriverSection user={user} />}
      <Column>
        <Button
          isCompact
          variant="outline"
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        {!user.deletionRequestedAt && (
          <Button variant="dangerLink" label={t('deletion.request')} onPress={() => setOpenSheet('deletion')} />
        )}
      </Column>
      <Typography variant="caption" color="textSecondary" align="center">
        {joinDetails(user.email, `Kerbline ${Constants.expoConfig?.version ?? ''}`)}
      </Typography>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeletionSheet onRequested={showDeletionNotice} onClose={closeSheet} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  editButton: { alignItems: 'flex-end' },
});
