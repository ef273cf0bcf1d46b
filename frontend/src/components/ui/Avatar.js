import { StyleSheet, View } from 'react-native';
import { formatUpperCase } from '../../i18n/format';
import { CONTROL_HEIGHT, RADIUS, TONES, useTheme } from '../../theme';
import { Gradient } from './Gradient';
import { Typography } from './Typography';

function getInitials(name) {
  // Destructuring reads a whole code point, where name[0] would split an emoji.
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([initial]) => initial);
  return formatUpperCase(initials.join(''));
}

/** A person's initials in a circle. `isProminent` gives the larger gradient version. */
export function Avatar({ name, tone = 'primary', isProminent }) {
  const { colors } = useTheme();
  if (isProminent) {
    return (
      <Gradient aria-hidden style={[styles.circle, styles.prominent]}>
        <Typography variant="heading2" color="onGradient" allowFontScaling={false}>
          {getInitials(name)}
        </Typography>
      </Gradient>
    );
  }
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Typography variant="bodySemibold" color={TONES[tone].text} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  prominent: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
