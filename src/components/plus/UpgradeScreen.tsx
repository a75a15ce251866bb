import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/domain/plus/plans';
import { explain } from '@/src/hooks/common/feedback';
import { useGoBack } from '@/src/hooks/common/useGoBack';
import { useBilling, useOffers } from '@/src/hooks/plus/useBilling';
import { usePlusStatus } from '@/src/hooks/plus/usePlusStatus';
import { Button, Header, Notice, RefusalNotice, Screen, Skeleton } from '../common';
import { BenefitList } from './BenefitList';
import { BENEFITS } from './benefits';
import { PlanPicker } from './PlanPicker';
import { PlusHero } from './PlusHero';
import { PurchaseTerms } from './PurchaseTerms';

export function UpgradeScreen() {
  const { t } = useTranslation();
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const { plus, lifetime, subscribed, summary } = usePlusStatus();
  const goBack = useGoBack();
  const { store, run, busyWith, refusal, awaitingPayment } = useBilling(goBack);
  const [chosen, choose] = useState<Plan>('yearly');

  const canSwitch = subscribed && !lifetime;
  const selling = !plus || (canSwitch && chosen === 'lifetime');
  const shop = useOffers(selling);
  const offers = shop.offers?.filter(({ plan }) => !subscribed || plan === 'lifetime') ?? [];
  const offer = selling ? (offers.find(({ plan }) => plan === chosen) ?? offers[0]) : undefined;
  const wanted = plus ? undefined : BENEFITS.find((benefit) => benefit === feature);
  const pitch = t(wanted ? `plus.features.${wanted}.headline` : 'plus.headline');

  return (
    <Screen
      header={<Header closes title={t('plus.name')} />}
      footer={
        <>
          <RefusalNotice refusal={refusal} />
          {selling && awaitingPayment && <Notice icon="time" message={t('plus.awaitingPayment')} />}
          {offer && (
            <Button
              label={t(`plus.plans.${offer.plan}.buy`, { price: offer.displayPrice })}
              busy={busyWith === offer.plan}
              onPress={() => run(offer.plan)}
            />
          )}
          {!selling && <Button label={t('common.done')} onPress={goBack} />}
        </>
      }
    >
      <PlusHero title={plus ? t('plus.active') : pitch} message={summary} />
      {offer && <PlanPicker offers={offers} chosen={offer.plan} onChoose={choose} />}
      {offer && subscribed && <Notice tone="warning" message={t('plus.cancelAfterLifetime')} />}
      {selling && !shop.offers && !shop.refusal && <Skeleton />}
      {selling && shop.refusal && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={explain(shop.refusal)}
          action={{ label: t('common.retry'), onPress: shop.retry }}
        />
      )}
      <BenefitList wanted={wanted} />
      {subscribed && (
        <Button variant="secondary" label={t('plus.manage')} onPress={() => run('manage')} />
      )}
      {canSwitch && !selling && (
        <Button
          variant="secondary"
          label={t('plus.switchToLifetime')}
          onPress={() => choose('lifetime')}
        />
      )}
      <Button
        variant="link"
        small
        label={t('plus.restore')}
        busy={busyWith === 'restore'}
        onPress={() => run('restore')}
      />
      <PurchaseTerms store={store} />
    </Screen>
  );
}
