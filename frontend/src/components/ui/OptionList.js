import { CONTROL_HEIGHT, createThemedStyles, SPACING } from '../../theme';
import { Card } from './Card';
import { Column } from './Column';
import { Icon } from './Icon';
import { RadioIndicator } from './RadioIndicator';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A radio group in a card. An option is `{ value, label, description?, icon? }`. */
export function OptionList({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Card isFlush role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.option, index > 0 && styles.separated, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={22} color={isSelected ? 'primaryText' : 'textSecondary'} />}
            <Column isFlexible>
              <Typography
                variant={isSelected ? 'bodySemibold' : 'bodyMedium'}
                color={isSelected ? 'primaryText' : 'text'}
              >
                {option.label}
              </Typography>
              {Boolean(option.description) && (
                <Typography variant="small" color="textSecondary">
                  {option.description}
                </Typography>
              )}
            </Column>
            <RadioIndicator isSelected={isSelected} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  separated: { borderTopWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.primaryFill },
}));
