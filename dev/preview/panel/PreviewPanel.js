import { Banner, Column, Gradient, Logo, Row, Typography } from '@kerbline/frontend/src/components/ui';
import { SPACING } from '@kerbline/frontend/src/theme';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePreviewState } from '../usePreviewState';
import { AccountSection } from './AccountSection';
import { ClockSection } from './ClockSection';
import { GatewayLogSection } from './GatewayLogSection';
import { PhoneActivitySection } from './PhoneActivitySection';
import { PhoneSettingsSection } from './PhoneSettingsSection';
import { PositionSection } from './PositionSection';

export function PreviewPanel({ frameRef }) {
  const { phone, backend, refreshState } = usePreviewState(frameRef);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runControl(name, ...controlArguments) {
    try {
      await phone.controls[name](...controlArguments);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`${name} failed: ${error.message}`);
    }
    refreshState();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Gradient isCard>
        <Row gap="md">
          <Logo size={44} />
          <Column isFlexible>
            <Typography role="heading" variant="heading2" color="onGradient">
              Kerbline preview
            </Typography>
            <Typography variant="small" color="onGradientSecondary">
              Each tab is its own phone. Open a second one to be an agency and a driver at once.
            </Typography>
          </Column>
        </Row>
      </Gradient>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {phone && (
        <Row gap="xl" align="flex-start" isWrapping style={styles.columns}>
          <Column gap="md" style={styles.column}>
            <AccountSection runControl={runControl} />
            <PhoneSettingsSection settings={phone.settings} runControl={runControl} />
          </Column>
          <Column gap="md" style={styles.column}>
            <ClockSection now={backend?.now} runControl={runControl} />
            <PositionSection phone={phone} runControl={runControl} />
            <PhoneActivitySection phone={phone} runControl={runControl} />
            {backend && (
              <GatewayLogSection
                gatewayLog={backend.gatewayLog}
                onOpenPath={(path) => frameRef.current.contentWindow.location.assign(path)}
              />
            )}
          </Column>
        </Row>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  columns: { rowGap: SPACING.md },
  column: { flexGrow: 1, flexBasis: 340 },
});
