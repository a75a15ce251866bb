import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { HStack, sizeToFit, Text } from '../common';

const ROOM_FOR_CHIPS = 200;
const CHARACTER_WIDTH = 28;

/** The keypad's text as money, with only the decimals typed so far. */
export function TypedAmount({ text, currency }: { text: string; currency: string }) {
  const { t } = useTranslation();
  const [styles, format, { width }] = [useStyles(), useFormat(), useWindowDimensions()];
  const money = format.inCurrency(Number(text), currency, text.split('.')[1]?.length ?? 0);
  const shown = text.endsWith('.') ? money.replace(/\d(?=\D*$)/, `$&${format.decimalMark}`) : money;

  return (
    <HStack
      gap={2}
      grow
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('entry.amount', { amount: money })}
    >
      <Text
        testID="typed-amount"
        variant="hero"
        color={text ? 'text' : 'quiet'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={sizeToFit(shown, 'hero', (width - ROOM_FOR_CHIPS) / CHARACTER_WIDTH)}
      >
        {shown}
      </Text>
      <View style={styles.caret} />
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  caret: { width: 3, height: 42, borderRadius: 2, backgroundColor: colors.accent },
}));
