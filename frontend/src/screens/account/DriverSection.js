import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListItem, SectionHeader } from '../../components/ui';
import { joinDetails } from '../../i18n/format';

/** The settings that bring a driver jobs: the alert area and the fleets. */
export function DriverSection({ user: { alertArea, fleets } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('profile.findingJobs')} />
      <ListCard>
        <ListItem
          icon="radio-outline"
          title={t('profile.jobAlerts')}
          subtitle={
            alertArea
              ? joinDetails(alertArea.name, t('pool.withinDistance', { value: alertArea.radiusKm }))
              : t('profile.jobAlertsHint')
          }
          onPress={() => navigation.navigate('AlertArea')}
        />
        <ListItem
          icon="people-outline"
          title={t('profile.fleets')}
          subtitle={fleets.map(({ companyName }) => companyName).join(', ') || t('profile.fleetsHint')}
          onPress={() => navigation.navigate('FleetMemberships')}
        />
      </ListCard>
    </>
  );
}
