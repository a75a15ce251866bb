import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template, TemplateFields } from '@/domain/capture/template';
import { otherCategoryId } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import { useTemplates } from '@/src/hooks/capture/useTemplates';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { ledgerName, useOpenLedgers } from '@/src/hooks/ledger/useLedgers';
import {
  Arriving,
  Header,
  IconTile,
  ListCard,
  Notice,
  Row,
  Screen,
  Section,
  TILE_INSET,
} from '../common';
import { CategoryTile } from '../ledger/CategoryTile';
import { TemplateSheet } from './TemplateSheet';

const blankIn = ({ id, currency }: Ledger): TemplateFields => ({
  ledgerId: id,
  label: '',
  kind: 'expense',
  amount: null,
  currency,
  categoryId: otherCategoryId(id),
  payee: '',
  paidBy: null,
  split: null,
});

function LedgerTemplates({ ledger, templates }: { ledger: Ledger; templates: Template[] }) {
  const { t } = useTranslation();
  const [format, categories] = [useFormat(), useCategories(ledger)];
  const [open, setOpen] = useState<TemplateFields | null>(null);

  return (
    <Section title={ledgerName(ledger)}>
      <ListCard inset={TILE_INSET}>
        {templates.map((template) => {
          const { id, label, kind, payee, amount, currency } = template;
          const category = categories.find(template.categoryId);
          const details = [
            kind !== 'expense' && t(`entry.kinds.${kind}`),
            category?.name,
            payee !== label && payee,
          ];
          return (
            <Row
              key={id}
              oneLine
              chevron
              leading={<CategoryTile category={category} />}
              title={label}
              subtitle={details.filter(Boolean).join(' · ')}
              value={amount === null ? undefined : format.money(amount, currency)}
              onPress={() => setOpen(template)}
            />
          );
        })}
        <Row
          leading={<IconTile icon="add" />}
          title={t('templates.new')}
          titleColor="accent"
          aria-label={t('templates.newIn', { ledger: ledgerName(ledger) })}
          onPress={() => setOpen(blankIn(ledger))}
        />
      </ListCard>
      {open && <TemplateSheet ledger={ledger} start={open} onClose={() => setOpen(null)} />}
    </Section>
  );
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const [ledgers, templates] = [useOpenLedgers(), useTemplates()];
  return (
    <Screen header={<Header title={t('templates.title')} subtitle={t('common.onlyYou')} />}>
      <Notice icon="flash" message={t('templates.about')} />
      {templates.arrived ? (
        ledgers.map((ledger) => (
          <LedgerTemplates key={ledger.id} ledger={ledger} templates={templates.of(ledger)} />
        ))
      ) : (
        <Arriving />
      )}
    </Screen>
  );
}
