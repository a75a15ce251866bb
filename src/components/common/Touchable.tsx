import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '@/src/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, pressedStyle, onPress, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    onPress={() => onPress?.()}
    style={({ pressed }) => [
      styles.base,
      style,
      pressed && (pressedStyle ?? styles.pressed),
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
