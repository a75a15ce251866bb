import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cutTo } from '@/domain/capture/entryLink';
import type { TemplateFields } from '@/domain/capture/template';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { RADIUS } from '@/src/constants/theme';
import { useTemplates } from '@/src/hooks/capture/useTemplates';
import { useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import type { EntryForm } from '@/src/hooks/entry/useEntryForm';
import { ChipRow, HStack, Icon, Text, Touchable, type IconName } from '../common';
import type { TouchableProps } from '../common/Touchable';
import { TemplateSheet } from './TemplateSheet';

interface TileProps extends TouchableProps {
  label: string;
  amount?: string;
  /** Given for a tool. A template has the bolt. */
  tool?: IconName;
}

function Tile({ label, amount, tool, ...press }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable {...press}>
      <HStack style={[styles.tile, tool && styles.tool]}>
        <Icon name={tool ?? 'flash'} size={tool ? 16 : 14} color="accent" />
        <Text variant="secondary" weight="medium" color={tool && 'accent'} numberOfLines={1}>
          {label}
        </Text>
        {!!amount && (
          <Text variant="secondary" color="quiet" figures>
            {amount}
          </Text>
        )}
      </HStack>
    </Touchable>
  );
}

function templateOf({ draft, money, couple }: EntryForm): TemplateFields {
  const { ledgerId, kind, categoryId, payee, paidBy, split } = draft;
  const usual = couple?.defaultSplit;
  return {
    ledgerId,
    kind,
    categoryId,
    payee,
    paidBy: paidBy === couple?.me.seat ? null : paidBy,
    split: split?.mode === usual?.mode && split?.shareA === usual?.shareA ? null : split,
    label: cutTo(MAX_NAME_LENGTH, payee),
    amount: Math.abs(money.amount) || null,
    currency: money.currency,
  };
}

export function TemplateRow({ form }: { form: EntryForm }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'templates' });
  const [router, format, all] = [useRouter(), useFormat(), useTemplates()];
  const [saving, setSaving] = useState(false);
  const templates = form.replaced ? [] : all.of(form.ledger);

  return (
    <>
      <ChipRow key={form.ledger.id}>
        {templates.map((template) => {
          const { id, label, amount, currency } = template;
          const sum = amount === null ? '' : format.money(amount, currency, { trim: true });
          return (
            <Tile
              key={id}
              label={label}
              amount={sum}
              aria-label={t('named', { label: `${label} ${sum}`.trim() })}
              onPress={() => form.applyTemplate(template)}
            />
          );
        })}
        <Tile label={t('saveAs')} tool="add" onPress={() => setSaving(true)} />
        {templates.length > 0 && (
          <Tile label={t('manage')} tool="options" onPress={() => router.push('/templates')} />
        )}
      </ChipRow>
      {saving && (
        <TemplateSheet
          ledger={form.ledger}
          start={templateOf(form)}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    gap: 6,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.tintBorder,
    backgroundColor: colors.tint,
  },
  tool: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.page },
}));
