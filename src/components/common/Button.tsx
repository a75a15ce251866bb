import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles, useTheme } from '@/src/hooks/common/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'text',
  danger: 'danger',
  link: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  busy,
  grow,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[styles.base, !small && styles.tall, styles[variant], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={small ? 16 : 20} />
      )}
      <Text variant={small ? 'secondary' : 'body'} weight="semibold" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  tall: { minHeight: 52 },
  grow: { flex: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.tint, borderWidth: 1, borderColor: colors.tintBorder },
  neutral: { backgroundColor: colors.inset },
  danger: { backgroundColor: colors.dangerSoft },
  link: { paddingHorizontal: 0, gap: 4 },
}));
