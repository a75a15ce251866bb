import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CONFINED_SCALE, GUTTER, MOST_SCALE, RADIUS } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  iconTint?: string;
  /** Given for a chip that is one of several choices. */
  selected?: boolean;
  /** Shows that it opens a list. */
  menu?: boolean;
  /** Smaller and grey, for a setting beside a larger control. */
  quiet?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, icon, iconTint, selected, menu, quiet, ...press }: ChipProps) {
  const styles = useStyles();
  // A menu sits in a bar, where large text leaves no room for its icon.
  const inBar = menu && !quiet;
  const crowded = useLargeText() && inBar;
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      {...press}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={styles.target}
    >
      <View style={[styles.chip, quiet && styles.quiet, selected && styles.selected]}>
        {icon && !crowded && (
          <Icon name={icon} size={16} color={ink} tint={selected ? undefined : iconTint} />
        )}
        <Text
          variant={quiet ? 'caption' : 'secondary'}
          weight={menu ? 'semibold' : 'medium'}
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={inBar ? CONFINED_SCALE : MOST_SCALE.secondary}
        >
          {label}
        </Text>
        {menu && <Icon name="chevron-down" size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls from one edge of the screen to the other. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { flexShrink: 1, maxWidth: 240 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  quiet: { minHeight: 32, gap: 4, paddingHorizontal: 10, backgroundColor: colors.inset },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: 8, paddingHorizontal: GUTTER },
}));
