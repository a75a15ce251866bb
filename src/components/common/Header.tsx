import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_SIZE } from '@/src/constants/theme';
import { useGoBack } from '@/src/hooks/common/useGoBack';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title at the top of a tab. */
export const TabHeader = ({ title, subtitle, trailing }: HeaderProps) => (
  <HStack style={styles.bar}>
    <VStack grow style={styles.tabTitle}>
      <Text role="heading" variant="title" numberOfLines={1}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="secondary" color="quiet" numberOfLines={1}>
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
          <Text role="heading" variant="section" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="quiet" align="center" numberOfLines={1}>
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
  tabTitle: { minWidth: 96 },
  trailing: { minWidth: TOUCH_SIZE },
});
