import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { GUTTER } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Where the text of a row with an IconTile starts. */
export const TILE_INSET = GUTTER + 40 + 12;

/** A longer value would leave the words no room. */
const LONGEST_BESIDE = 13;

export interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'testID' | 'disabled'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** An amount or other figure. It ends the row, or goes under words that it would crowd. */
  value?: ReactNode;
  valueColor?: ColorName;
  trailing?: ReactNode;
  /** Shows that the row leads somewhere. */
  chevron?: boolean;
  /** Cuts the title and subtitle to a line each, or two with large text. */
  oneLine?: boolean;
}

export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  valueColor,
  trailing,
  chevron,
  oneLine,
  ...press
}: RowProps) {
  const lines = oneLine ? 1 : undefined;
  const largeText = useLargeText();
  const stacked = largeText || (typeof value === 'string' && value.length > LONGEST_BESIDE);
  const Figure = stacked ? FittedText : Text;
  const figure =
    !!value &&
    (typeof value === 'string' ? (
      <Figure weight="semibold" color={valueColor} figures>
        {value}
      </Figure>
    ) : (
      <View style={stacked ? styles.under : styles.beside}>{value}</View>
    ));
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text weight="medium" color={titleColor} numberOfLines={lines}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="quiet" numberOfLines={lines}>
            {subtitle}
          </Text>
        )}
        {stacked && figure}
      </View>
      {!stacked && figure}
      {trailing}
      {chevron && !largeText && <Icon name="chevron-forward" size={16} color="quiet" />}
    </>
  );
  return press.onPress ? (
    <Touchable {...press} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={press.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  words: { flex: 1, gap: 1 },
  beside: { alignItems: 'flex-end' },
  under: { alignItems: 'flex-start' },
});
