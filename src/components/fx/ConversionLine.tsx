import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/common/useFormat';
import type { Conversion } from '@/src/hooks/fx/useConversion';
import { useRateWords } from '@/src/hooks/fx/useRateWords';
import { FieldError, HStack, Icon, Notice, Text, Touchable, VStack } from '../common';
import { RatePending } from './RateFacts';
import { RateSheet } from './RateSheet';

function Summary({ conversion }: { conversion: Conversion }) {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useRateWords()];
  const { quote, converted, loading, wanted } = conversion;
  const edit = () => conversion.setEditing(true);

  if (!quote) {
    return (
      <Notice
        tone={loading ? 'neutral' : 'warning'}
        icon="swap-horizontal"
        message={t(loading ? 'fx.fetching' : 'fx.missing', { currency: wanted.currency })}
        action={{ label: t('fx.enterRate'), onPress: edit }}
      />
    );
  }
  return (
    <Touchable accessibilityHint={t('fx.change')} testID="conversion" onPress={edit}>
      <HStack>
        <VStack grow>
          <HStack wrap>
            {converted ? (
              wanted.amount !== 0 && (
                <Text weight="semibold">
                  {t('fx.worth', {
                    amount: format.money(Math.abs(converted.amountHome), wanted.homeCurrency),
                  })}
                </Text>
              )
            ) : (
              <FieldError message={t('problems.amountTooLarge')} />
            )}
            {!loading && <RatePending money={quote} />}
          </HStack>
          <Text variant="caption" color="quiet">
            {`${words.rate(quote, wanted.currency, wanted.homeCurrency)} · ${words.origin(quote)}`}
          </Text>
        </VStack>
        <Icon name="pencil" size={16} color="accent" />
      </HStack>
    </Touchable>
  );
}

/** Goes under a form's amount. It shows nothing while the amount is in the home currency. */
export const ConversionLine = ({ conversion }: { conversion: Conversion }) =>
  conversion.foreign && (
    <>
      <Summary conversion={conversion} />
      {conversion.editing && <RateSheet conversion={conversion} />}
    </>
  );
