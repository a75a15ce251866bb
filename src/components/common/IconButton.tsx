import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Leaves off the round outline. */
  plain?: boolean;
  /** Marks something unread. The label should say so too. */
  dot?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, plain, dot, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.base, !plain && styles.outlined]}>
      <Icon name={icon} color={plain ? 'quiet' : 'text'} />
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  base: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', borderRadius: RADIUS.round },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.danger,
  },
}));
