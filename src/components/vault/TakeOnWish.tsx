import { useTranslation } from 'react-i18next';
import type { ListItem } from '@/domain/couple/lists';
import { useAction } from '@/src/hooks/common/useAction';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useGiftActions } from '@/src/hooks/vault/useGifts';
import { Button, RefusalNotice, Text, VStack } from '../common';

interface TakeOnWishProps {
  couple: Couple;
  wish: ListItem;
  onDone(): void;
}

/** Looks the same once the wish is in the vault, since the partner may be holding this phone. */
export function TakeOnWish({ couple, wish, onDone }: TakeOnWishProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'vault' });
  const actions = useGiftActions();
  const takeOn = useAction(() => actions.takeOn(wish, couple.household).then(onDone));
  return (
    <VStack gap={8}>
      <RefusalNotice refusal={takeOn.refusal} />
      <Button label={t('takeOn')} icon="gift" onPress={takeOn.run} />
      <Text variant="caption" color="quiet" align="center">
        {t('takeOnHint', { name: couple.partner.name })}
      </Text>
    </VStack>
  );
}
