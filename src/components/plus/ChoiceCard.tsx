import { RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon, Touchable } from '../common';
import type { TouchableProps } from '../common/Touchable';

/** A radio button the size of a card. */
export function ChoiceCard({ chosen, style, ...props }: TouchableProps & { chosen: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      {...props}
      style={[styles.card, chosen && styles.chosen, style]}
    />
  );
}

export const ChoiceMark = ({ chosen }: { chosen: boolean }) => (
  <Icon
    name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
    size={24}
    color={chosen ? 'accent' : 'outline'}
  />
);

const useStyles = themedStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
}));
