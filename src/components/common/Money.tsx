import { Text as NativeText } from 'react-native';
import { decimalsOf } from '@/domain/values/currency';
import type { Amount } from '@/domain/values/money';
import { TYPE, type TypeVariant } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import type { MoneyStyle } from '@/src/utils/format';
import { FittedText } from './FittedText';
import type { TextProps } from './Text';

/** The size at which a text takes no more room than `fits` characters of the variant would. */
export const sizeToFit = (text: string, variant: TypeVariant, fits: number) => {
  const scale = Math.min(1, fits / text.length);
  return {
    fontSize: TYPE[variant].fontSize * scale,
    letterSpacing: TYPE[variant].letterSpacing * scale,
  };
};

interface MoneyProps extends Omit<TextProps, 'children'>, MoneyStyle {
  amount: Amount;
  currency: string;
  /** A longer amount shrinks to the width of this many characters, and is never cut off. */
  fits?: number;
  smallDecimals?: boolean;
}

/** A headline amount. */
export function Money({
  amount,
  currency,
  signed,
  trim,
  variant = 'amount',
  fits = 11,
  smallDecimals,
  style,
  ...props
}: MoneyProps) {
  const format = useFormat();
  const text = format.money(amount, currency, { signed, trim });
  const size = sizeToFit(text, variant, fits);
  const decimalsAt =
    smallDecimals && !trim && decimalsOf(currency) > 0 ? text.search(/[.,]\d+\D*$/) : -1;
  return (
    <FittedText {...props} variant={variant} style={[size, style]}>
      {decimalsAt < 0 ? text : text.slice(0, decimalsAt)}
      {decimalsAt >= 0 && (
        <NativeText
          style={{ fontSize: size.fontSize * 0.62, letterSpacing: size.letterSpacing / 2 }}
        >
          {text.slice(decimalsAt)}
        </NativeText>
      )}
    </FittedText>
  );
}
