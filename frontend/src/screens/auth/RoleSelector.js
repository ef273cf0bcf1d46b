import { Role } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, RadioIndicator, Row, Typography } from '../../components/ui';
import { createThemedStyles, SPACING } from '../../theme';

const ICONS_BY_ROLE = { [Role.DRIVER]: 'car-outline', [Role.AGENCY]: 'business-outline' };

export function RoleSelector({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch" role="radiogroup" aria-label={t('auth.roleQuestion')} style={styles.group}>
      {Object.values(Role).map((role) => (
        <Card
          key={role}
          role="radio"
          aria-label={t(`auth.roles.${role}`)}
          aria-checked={role === value}
          style={[styles.option, role === value && styles.selected]}
          onPress={() => onChange(role)}
        >
          <Row justify="space-between" align="flex-start">
            <IconTile icon={ICONS_BY_ROLE[role]} tone={role === value ? 'primary' : 'neutral'} />
            <RadioIndicator isSelected={role === value} />
          </Row>
          <Column>
            <Typography variant="heading3">{t(`auth.roles.${role}`)}</Typography>
            <Typography variant="small" color="textSecondary">
              {t(`auth.roleDescriptions.${role}`)}
            </Typography>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { marginBottom: SPACING.sm },
  option: { flex: 1 },
  selected: { borderColor: colors.primary, boxShadow: `inset 0px 0px 0px 1px ${colors.primary}` },
}));
