import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { decimalsOf } from '@/domain/values/currency';
import { KEYS, pressKey, type Key } from '@/domain/values/keypad';
import { chunk } from '@/domain/values/lists';
import { RADIUS } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useStableCallback } from '@/src/hooks/common/useStableCallback';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { HStack, Icon, Text, Touchable, VStack } from '../common';

const SHORT_SCREEN = 800;

/** The keypad leaves little room on a short screen, so everything there sits closer. */
export const useSnugGap = () => (useWindowDimensions().height < SHORT_SCREEN ? 4 : 8);

interface KeypadProps {
  text: string;
  currency: string;
  onChange(text: string): void;
}

const Keys = memo(function Keys({
  currency,
  onKey,
}: {
  currency: string;
  onKey(key: Key | 'clear'): void;
}) {
  const { t } = useTranslation();
  const [styles, { decimalMark }] = [useStyles(), useFormat()];
  const gap = useSnugGap();
  const labels: Record<string, string> = {
    '.': t('entry.decimalMark'),
    back: t('entry.backspace'),
  };

  return (
    <VStack gap={gap}>
      {chunk(KEYS, 3).map((row) => (
        <HStack key={row[0]} gap={gap}>
          {row.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key]}
              disabled={key === '.' && decimalsOf(currency) === 0}
              onPress={() => {
                haptics.tick();
                onKey(key);
              }}
              onLongPress={key === 'back' ? () => onKey('clear') : undefined}
              style={styles.key}
              pressedStyle={styles.pressed}
            >
              {key === 'back' ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <Text variant="title" weight="medium">
                  {key === '.' ? decimalMark : key}
                </Text>
              )}
            </Touchable>
          ))}
        </HStack>
      ))}
    </VStack>
  );
});

/** The keys are drawn once, however often the amount changes. */
export function Keypad({ text, currency, onChange }: KeypadProps) {
  const onKey = useStableCallback((key: Key | 'clear') =>
    onChange(key === 'clear' ? '' : pressKey(text, key, currency)),
  );
  return <Keys currency={currency} onKey={onKey} />;
}

const useStyles = themedStyles(({ colors }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  pressed: { backgroundColor: colors.tintBorder, transform: [{ scale: 0.96 }] },
}));
