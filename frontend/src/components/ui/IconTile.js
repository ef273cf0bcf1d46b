import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, useTheme } from '../../theme';
import { Icon } from './Icon';

/** A 40 dp tinted square with an icon, at the start of a list row. */
export function IconTile({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Icon name={icon} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
