import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/src/constants/colors';
import { useTheme } from '@/src/hooks/common/useTheme';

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
export function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
