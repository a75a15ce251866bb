import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/src/constants/colors';
import { CONFINED_SCALE } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useTheme } from '@/src/hooks/common/useTheme';

/** Icons up to this size grow with large text. */
const BESIDE_TEXT = 20;

export type IconName = keyof typeof Ionicons.glyphMap;

/** For a name that was stored, perhaps by a version that knows more icons. */
export const storedIcon = (name: string | undefined): IconName =>
  name && Object.hasOwn(Ionicons.glyphMap, name) ? (name as IconName) : 'shapes';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the theme's roles, such as a category's. */
  tint?: string;
}

/** Decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = BESIDE_TEXT, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  const scale = useLargeText() && size <= BESIDE_TEXT ? CONFINED_SCALE : 1;
  return <Ionicons aria-hidden name={name} size={size * scale} color={tint ?? colors[color]} />;
}
