import { Card, Row, SectionHeader, SegmentedControl, Typography } from '@kerbline/frontend/src/components/ui';
import { StyleSheet } from 'react-native';

const NETWORK_OPTIONS = [
  { value: false, label: 'Online' },
  { value: true, label: 'Offline' },
];
const FONT_SCALE_OPTIONS = [
  { value: 1, label: '100%' },
  { value: 1.3, label: '130%' },
];
const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'undetermined', label: 'Ask' },
  { value: 'denied', label: 'Denied' },
];
const LABELS_BY_PERMISSION = { location: 'Location', camera: 'Camera', notifications: 'Notifications' };

function SettingRow({ label, ...controlProps }) {
  return (
    <Row>
      <Typography variant="bodyMedium" style={styles.label}>
        {label}
      </Typography>
      <SegmentedControl label={label} style={styles.control} {...controlProps} />
    </Row>
  );
}

export function PhoneSettingsSection({ settings, runControl }) {
  return (
    <>
      <SectionHeader title="Phone settings" />
      <Card>
        <SettingRow
          label="Network"
          options={NETWORK_OPTIONS}
          value={settings.isOffline}
          onChange={(isOffline) => runControl('setOffline', isOffline)}
        />
        <SettingRow
          label="Text size"
          options={FONT_SCALE_OPTIONS}
          value={settings.fontScale}
          onChange={(fontScale) => runControl('setFontScale', fontScale)}
        />
        {Object.entries(LABELS_BY_PERMISSION).map(([name, label]) => (
          <SettingRow
            key={name}
            label={label}
            options={PERMISSION_OPTIONS}
            value={settings.permissions[name]}
            onChange={(status) => runControl('setPermission', name, status)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  label: { width: 96 },
  control: { flex: 1 },
});
