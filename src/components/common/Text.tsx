import { use } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { FONTS, MOST_SCALE, TYPE, type TypeVariant, type Weight } from '@/src/constants/theme';
import { LargeTextContext } from '@/src/hooks/common/useLargeText';
import { themedStyles } from '@/src/hooks/common/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  weight?: Weight;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Figures of equal width, for amounts in a column. */
  figures?: boolean;
  /** Takes the spare width of its row. */
  grow?: boolean;
}

const stylesFrom = <Key extends string>(values: Record<Key, string>, property: keyof TextStyle) =>
  Object.fromEntries<TextStyle>(
    Object.entries(values).map(([key, value]) => [key, { [property]: value }]),
  ) as Record<Key, TextStyle>;

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  figures,
  grow,
  numberOfLines,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const grows = !props.adjustsFontSizeToFit && props.allowFontScaling !== false;
  const needsMoreLines = numberOfLines && grows && use(LargeTextContext);
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      numberOfLines={needsMoreLines ? 2 * numberOfLines : numberOfLines}
      {...props}
      style={[
        styles.base,
        variants[variant],
        colors[color],
        weight && weights[weight],
        align && styles[align],
        figures && styles.figures,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const useColors = themedStyles(({ colors }) => stylesFrom(colors, 'color'));
const variants = StyleSheet.create(TYPE);
const weights = StyleSheet.create(stylesFrom(FONTS, 'fontFamily'));
const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  grow: { flex: 1 },
});
