import { StyleSheet, View } from 'react-native';
import { CODE_LENGTH } from '@/domain/values/code';
import { withLatinDigits } from '@/domain/values/typedAmount';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Input } from './Input';
import { HStack } from './Stack';
import { Text } from './Text';

interface CodeBoxesProps {
  code: string;
  invalid?: boolean;
}

export function CodeBoxes({ code, invalid }: CodeBoxesProps) {
  const styles = useStyles();
  return (
    <HStack aria-hidden justify="center">
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.box, index === code.length && styles.next, invalid && styles.invalid]}
        >
          <Text variant="title">{code[index]}</Text>
        </View>
      ))}
    </HStack>
  );
}

interface CodeFieldProps extends CodeBoxesProps {
  label: string;
  onChange(code: string): void;
  onComplete(code: string): void;
}

/** Six boxes over one real input, so that pasting and the keyboard's suggested code both work. */
export function CodeField({ label, onChange, onComplete, ...boxes }: CodeFieldProps) {
  const styles = useStyles();
  return (
    <View>
      <CodeBoxes {...boxes} />
      <Input
        aria-label={label}
        value={boxes.code}
        onChangeText={(text) => {
          const code = withLatinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
          if (code === boxes.code) return;
          onChange(code);
          if (code.length === CODE_LENGTH) onComplete(code);
        }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    width: 44,
    flexShrink: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  next: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: colors.page },
}));
