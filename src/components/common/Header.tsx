import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONFINED_SCALE, GUTTER, TOUCH_SIZE } from '@/src/constants/theme';
import { useGoBack } from '@/src/hooks/common/useGoBack';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

const IN_BAR = { numberOfLines: 1, maxFontSizeMultiplier: CONFINED_SCALE };

interface HeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title at the top of a tab. */
export const TabHeader = ({ title, subtitle, trailing }: HeaderProps) => (
  <HStack style={styles.bar}>
    <VStack grow style={styles.tabTitle}>
      <Text role="heading" variant="title" {...IN_BAR}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="secondary" color="quiet" {...IN_BAR}>
          {subtitle}
        </Text>
      )}
    </VStack>
    {trailing}
  </HStack>
);

interface BackHeaderProps extends HeaderProps {
  /** A form closes, where a page goes back. */
  closes?: boolean;
  onBack?(): void;
  /** Shown in place of a title. */
  children?: ReactNode;
}

/** The bar of any screen that was opened from another. */
export function Header({ title, subtitle, trailing, closes, onBack, children }: BackHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <HStack style={styles.bar}>
      <IconButton
        icon={closes ? 'close' : 'chevron-back'}
        label={t(closes ? 'common.close' : 'common.back')}
        onPress={onBack ?? goBack}
      />
      <VStack grow>
        {!!title && (
          <Text role="heading" variant="section" align="center" {...IN_BAR}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="quiet" align="center" {...IN_BAR}>
            {subtitle}
          </Text>
        )}
        {children && <HStack justify="center">{children}</HStack>}
      </VStack>
      <View style={styles.trailing}>{trailing}</View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: GUTTER, paddingVertical: 4 },
  tabTitle: { minWidth: 112 },
  trailing: { minWidth: TOUCH_SIZE, maxWidth: '51%' },
});
