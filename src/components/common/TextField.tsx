import { useState, type ReactNode } from 'react';
import { RADIUS } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/common/useAnnouncement';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LabelledProps {
  label: string;
  error?: string;
  hint?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" accessibilityLiveRegion="polite" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

/** A control with its label above, and its error or hint below. */
export const Labelled = ({
  label,
  error,
  hint,
  children,
}: LabelledProps & { children: ReactNode }) => (
  <VStack gap={4}>
    <Text aria-hidden variant="secondary" weight="medium" color="quiet">
      {label}
    </Text>
    {children}
    {error ? (
      <FieldError message={error} />
    ) : (
      !!hint && (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      )
    )}
  </VStack>
);

export interface TextFieldProps extends InputProps, LabelledProps {
  /** A unit, shown after the text. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <HStack style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <Input
          aria-label={label}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {!!suffix && (
          <Text variant="secondary" weight="medium" color="quiet" figures>
            {suffix}
          </Text>
        )}
      </HStack>
    </Labelled>
  );
}

interface PickerFieldProps extends LabelledProps {
  value: string;
  leading?: ReactNode;
  onPress(): void;
}

/** Looks like a text field, and opens a sheet. */
export function PickerField({ value, leading, onPress, ...labelled }: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Labelled {...labelled}>
      <Touchable aria-label={`${labelled.label}: ${value}`} onPress={onPress}>
        <HStack style={[styles.box, !!labelled.error && styles.invalid]}>
          {leading}
          <Text grow numberOfLines={1}>
            {value}
          </Text>
          <Icon name="chevron-down" size={16} color="quiet" />
        </HStack>
      </Touchable>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
