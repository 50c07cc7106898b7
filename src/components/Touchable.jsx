import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role, and dims while pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
