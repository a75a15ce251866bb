import { GUTTER, RADIUS, SHADOW } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 56;
/** The room that a list leaves below its last row, so that the button covers nothing. */
export const FAB_CLEARANCE = SIZE + 2 * GUTTER;

export function Fab({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().fab}>
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
    boxShadow: SHADOW.high,
  },
}));
