import { StyleSheet } from 'react-native';
import { Column, NavigationHeader, ScrollScreen, Typography } from '../../components/ui';
import { SPACING } from '../../theme';

/** The frame of the forms behind Sign in: a back button, a large title and a fixed footer. */
export function AuthLayout({ title, subtitle, footer, children }) {
  return (
    <ScrollScreen header={<NavigationHeader />} footer={footer}>
      <Column gap="xs" style={styles.heading}>
        <Typography role="heading" variant="display">
          {title}
        </Typography>
        <Typography color="textSecondary">{subtitle}</Typography>
      </Column>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.sm },
});
