import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MOST_SCALE, TOUCH_SIZE, TYPE } from '@/src/constants/theme';
import { themedStyles, useTheme } from '@/src/hooks/common/useTheme';
import { InSheetContext } from './Sheet';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Bare text entry in the app's type. It needs an `aria-label`; TextField adds a visible one. */
export function Input({ style, ...props }: InputProps) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const Field = (
    use(InSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  return (
    <Field
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MOST_SCALE.body}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
