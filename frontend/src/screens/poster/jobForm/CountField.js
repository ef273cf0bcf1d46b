import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, Typography } from '../../../components/ui';
import { CONTROL_HEIGHT, SPACING } from '../../../theme';
import { CellError } from './CellError';
import { useSectionField } from './FormSection';

function StepButton({ isDisabled, ...buttonProps }) {
  return (
    <IconButton
      variant="plain"
      iconSize={26}
      color={isDisabled ? 'inputBorder' : 'primaryText'}
      disabled={isDisabled}
      {...buttonProps}
    />
  );
}

/** A stepper for the integer field `name` of `form`. */
export function CountField({ form, name, label, min, max }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useSectionField(form, name);
  return (
    <>
      <View style={styles.stepper}>
        <StepButton
          icon="remove-circle-outline"
          label={t(`jobForm.decrease.${name}`)}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Column accessible isFlexible aria-live="polite" align="center" style={styles.value}>
          <Typography variant="caption" color={error ? 'dangerText' : 'textSecondary'}>
            {label}
          </Typography>
          <Typography variant="stopTitle">{value}</Typography>
        </Column>
        <StepButton
          icon="add-circle-outline"
          label={t(`jobForm.increase.${name}`)}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <CellError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  // On a 360 dp screen, the label needs the buttons' padding.
  value: { marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
});
