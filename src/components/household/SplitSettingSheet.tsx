import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { partFor } from '@/domain/household/split';
import { percentField } from '@/domain/household/splitForm';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useSaveSplitSetting } from '@/src/hooks/household/useSplitSetting';
import { Button, FormField, Notice, RefusalNotice, Segmented, Sheet } from '../common';

const MODES = ['equal', 'percent'] as const;
const percentSchema = z.object({ mine: percentField });

export function SplitSettingSheet({ couple, onClose }: { couple: Couple; onClose(): void }) {
  const { t } = useTranslation();
  const { me, partner, setting } = couple;
  const [mode, setMode] = useState(setting.mode);
  const form = useSchemaForm(percentSchema, {
    mine: String(partFor(me.seat, setting.percentA, 100)),
  });
  const save = useSaveSplitSetting(couple, onClose);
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
