import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed: a button unless `role` says otherwise. */
export default function Touchable({ label, role = 'button', style, disabled, ...props }) {
  // Browsers press only buttons with the space bar.
  function onKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || role === 'link' || disabled) return;
    event.preventDefault();
    props.onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
