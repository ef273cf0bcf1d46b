import { formatDecimalAmount } from '@kerbline/domain';
import { Card, ListItem, SectionHeader, SegmentedControl } from '@kerbline/frontend/src/components/ui';
import { SPACING } from '@kerbline/frontend/src/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

const MAX_ENTRY_COUNT = 5;

function describeMail({ to, subject, text }) {
  const resetToken = /[?&]token=([\w-]+)/.exec(text)?.[1];
  return { title: subject, subtitle: to, path: resetToken && `/reset-password?token=${resetToken}` };
}

function describePayment({ providerIntentId, amount }) {
  return { title: formatDecimalAmount(amount), subtitle: providerIntentId };
}

const GATEWAYS = {
  mail: { label: 'Mail', describeEntry: describeMail },
  push: { label: 'Push', describeEntry: ({ kind, userId }) => ({ title: kind, subtitle: userId }) },
  whatsapp: { label: 'WhatsApp', describeEntry: ({ kind, phone }) => ({ title: kind, subtitle: phone }) },
  charges: { label: 'Charges', describeEntry: describePayment },
  refunds: { label: 'Refunds', describeEntry: describePayment },
};
const GATEWAY_OPTIONS = Object.entries(GATEWAYS).map(([value, { label }]) => ({ value, label }));

/** The latest entries of each fake gateway. A password reset mail opens its link in the app. */
export function GatewayLogSection({ gatewayLog, onOpenPath }) {
  const [gatewayName, setGatewayName] = useState('mail');
  const entries = gatewayLog[gatewayName];
  const rows = entries.slice(-MAX_ENTRY_COUNT).reverse().map(GATEWAYS[gatewayName].describeEntry);
  return (
    <>
      <SectionHeader title="Sent by the backend" detail={`${entries.length} in total`} />
      <Card isFlush>
        <SegmentedControl
          label="Gateway"
          options={GATEWAY_OPTIONS}
          value={gatewayName}
          style={styles.selector}
          onChange={setGatewayName}
        />
        {rows.length === 0 && <ListItem icon="file-tray-outline" title="Nothing sent yet" />}
        {rows.map(({ path, ...row }, index) => (
          <ListItem key={index} {...row} onPress={path && (() => onOpenPath(path))} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  selector: { margin: SPACING.xs },
});
