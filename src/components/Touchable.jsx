import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that dims while it is pressed or disabled. */
export function Touchable({role = 'button', disabled, style, ...props}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
