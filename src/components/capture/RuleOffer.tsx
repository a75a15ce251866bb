import { useTranslation } from 'react-i18next';
import type { Category } from '@/domain/ledger/category';
import { useMerchantRules } from '@/src/hooks/capture/useMerchantRules';
import { useAction } from '@/src/hooks/common/useAction';
import { Notice, RefusalNotice } from '../common';

interface RuleOfferProps {
  payee: string;
  category: Category;
  /** False when the rules already file this payee here. */
  needed: boolean;
}

export function RuleOffer({ payee, category, needed }: RuleOfferProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'merchantRules.offer' });
  const rules = useMerchantRules();
  const make = useAction(() => rules.save(payee, category));
  const names = { payee, category: category.name };

  if (make.refusal) return <RefusalNotice refusal={make.refusal} />;
  if (make.pending || make.succeeded) {
    return <Notice tone="positive" icon="checkmark-circle" message={t('made', names)} />;
  }
  return (
    needed && (
      <Notice
        icon="pricetag"
        message={t('question', names)}
        action={{ label: t('accept'), onPress: make.run }}
      />
    )
  );
}
