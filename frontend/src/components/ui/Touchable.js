import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed state. Its role is "button" unless `role` is given. */
export function Touchable({ style, ...pressableProps }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
