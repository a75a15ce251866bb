import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { partFor, splitFor } from '@/domain/household/split';
import { percentField } from '@/domain/household/splitForm';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useIncomeGap } from '@/src/hooks/household/useMembership';
import { useSaveSplitSetting } from '@/src/hooks/household/useSplitSetting';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { Button, FormField, Notice, RefusalNotice, Segmented, Sheet, Text } from '../common';
import { IncomePrompt } from './IncomePrompt';

const MODES = ['equal', 'percent', 'income'] as const;
const percentSchema = z.object({ mine: percentField });

export function SplitSettingSheet({ couple, onClose }: { couple: Couple; onClose(): void }) {
  const { t } = useTranslation();
  const { me, partner, setting } = couple;
  const [mode, setMode] = useState(setting.mode);
  const form = useSchemaForm(percentSchema, {
    mine: String(partFor(me.seat, setting.percentA, 100)),
  });
  const [router, words, gap] = [useRouter(), useSplitWords(), useIncomeGap(couple)];
  const chosen = splitFor({ ...setting, mode }, couple.household.incomeShareA);
  const save = useSaveSplitSetting(couple, () => {
    onClose();
    if (mode === 'income' && gap?.from === 'me') router.push('/income');
  });
  const savePercent = form.handleSubmit(({ mine }) =>
    save.run({ mode, percentA: partFor(me.seat, mine, 100) }),
  );

  return (
    <Sheet title={t('household.split.settingTitle')} onClose={onClose}>
      <Segmented
        label={t('household.split.title')}
        options={MODES.map((value) => ({ value, label: t(`household.split.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'percent' && (
        <FormField
          control={form.control}
          name="mine"
          label={t('household.split.yourPercent')}
          hint={t('household.split.rest', { name: partner.name })}
          suffix="%"
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
        />
      )}
      {mode === 'income' && <IncomePrompt couple={couple} plain />}
      {chosen.mode === 'income' && (
        <Text>
          {t('household.split.byIncomeNow', {
            name: partner.name,
            split: words.name(couple, chosen),
          })}
        </Text>
      )}
      <Notice message={t('household.split.settingHint')} />
      <RefusalNotice refusal={save.refusal} />
      <Button
        label={t('common.save')}
        onPress={
          mode === 'percent' ? savePercent : () => save.run({ mode, percentA: setting.percentA })
        }
      />
    </Sheet>
  );
}
