import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER, MAX_WIDTH } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/common/useAnnouncement';
import { useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { FittedText, HStack, sizeToFit } from '../common';
import { Recognised } from './Recognised';

const ROOM_FOR_CHIPS = 170;
const CHARACTER_WIDTH = 28;
/** Rather than shrink further than this, the amount takes a row of its own. */
const SMALLEST_SCALE = 0.55;

interface TypedAmountProps {
  text: string;
  currency: string;
  recognised?: boolean;
  /** Chips, shown beside the amount while there is room. */
  children?: ReactNode;
}

/** The keypad's text as money, with only the decimals typed so far. */
export function TypedAmount({ text, currency, recognised = false, children }: TypedAmountProps) {
  const { t } = useTranslation();
  const [styles, format, { width, fontScale }] = [useStyles(), useFormat(), useWindowDimensions()];
  const money = format.inCurrency(Number(text), currency, text.split('.')[1]?.length ?? 0);
  const shown = text.endsWith('.') ? money.replace(/\d(?=\D*$)/, `$&${format.decimalMark}`) : money;
  useAnnouncement(text && money);

  const row = Math.min(width, MAX_WIDTH) - 2 * GUTTER;
  const fitsBeside = (row - ROOM_FOR_CHIPS * fontScale) / CHARACTER_WIDTH;
  const alone = !!children && fitsBeside / shown.length < SMALLEST_SCALE;

  return (
    <HStack wrap gap={4} style={styles.row}>
      <HStack
        gap={2}
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('entry.amount', { amount: money })}
        style={alone ? styles.alone : styles.beside}
      >
        <Recognised on={recognised}>
          <FittedText
            testID="typed-amount"
            variant="hero"
            color={text ? 'text' : 'quiet'}
            style={sizeToFit(shown, 'hero', alone ? row / CHARACTER_WIDTH : fitsBeside)}
          >
            {shown}
          </FittedText>
        </Recognised>
        {!recognised && <View style={styles.caret} />}
      </HStack>
      {children}
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexGrow: 1, flexShrink: 1 },
  beside: { flex: 1 },
  alone: { width: '100%' },
  caret: { width: 3, height: 42, borderRadius: 2, backgroundColor: colors.accent },
}));
