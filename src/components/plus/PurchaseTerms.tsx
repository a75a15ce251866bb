import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StoreName } from '@/domain/plus/calls';
import { Button, HStack, Text, VStack } from '../common';

export function PurchaseTerms({ store }: { store: StoreName }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus' });
  const router = useRouter();
  return (
    <VStack>
      <Text variant="caption" color="quiet" align="center">
        {t('terms', { store: t(`stores.${store}`) })}
      </Text>
      <HStack wrap gap={24} justify="center">
        {(['terms', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            role="link"
            variant="link"
            small
            label={t(`${page}Link`)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </HStack>
    </VStack>
  );
}
