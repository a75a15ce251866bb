import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { currentCategory, oneOfEachName } from '@/domain/capture/categoryNames';
import {
  merchantRuleSchema,
  ruleWithText,
  type MerchantRule,
} from '@/domain/capture/merchantRules';
import type { Category } from '@/domain/ledger/category';
import { MAX_PAYEE_LENGTH } from '@/domain/ledger/entry';
import { useAllCategories, useMerchantRules } from '@/src/hooks/capture/useMerchantRules';
import { useAction } from '@/src/hooks/common/useAction';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useOpenLedgers } from '@/src/hooks/ledger/useLedgers';
import { FormField, HStack, Labelled, Sheet } from '../common';
import { CategoryChips } from '../ledger/CategoryChips';
import { SheetActions } from './SheetActions';

export function RuleSheet({ rule, onClose }: { rule?: MerchantRule; onClose(): void }) {
  const { t } = useTranslation();
  const [all, ledgers, rules] = [useAllCategories(), useOpenLedgers(), useMerchantRules()];
  const current = rule && currentCategory(all, rule.categoryId);
  const offered = oneOfEachName(all, ledgers, current);
  const others = rules.rules.filter(({ id }) => id !== rule?.id);

  const form = useSchemaForm(
    z.object({
      match: merchantRuleSchema.shape.match.refine(
        (text) => !ruleWithText(others, text),
        'ruleExists',
      ),
      category: z
        .string()
        .transform((chosenId) => offered.find(({ id }) => id === chosenId))
        .pipe(z.custom<Category>(Boolean, 'required')),
    }),
    { match: rule?.match ?? '', category: current?.id ?? '' },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  const save = useAction(({ match, category }: { match: string; category: Category }) =>
    rules.save(match, category, rule?.id).then(onClose),
  );

  return (
    <Sheet
      title={t(rule ? 'merchantRules.edit' : 'merchantRules.new')}
      sticky={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="match"
        label={t('merchantRules.match')}
        hint={t('merchantRules.matchHint')}
        maxLength={MAX_PAYEE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Labelled
        label={t('entry.category')}
        hint={t('merchantRules.categoryHint')}
        error={fieldState.error && t('merchantRules.categoryMissing')}
      >
        <HStack wrap role="radiogroup" aria-label={t('entry.category')}>
          <CategoryChips categories={offered} chosenId={field.value} onChoose={field.onChange} />
        </HStack>
      </Labelled>
      <SheetActions
        refusal={save.refusal}
        onSave={form.handleSubmit((values) => save.run(values))}
        onDelete={rule && (() => rules.remove(rule))}
        onClose={onClose}
      />
    </Sheet>
  );
}
