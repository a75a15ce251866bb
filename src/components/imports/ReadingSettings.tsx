import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Preview } from '@/domain/csv/preview';
import type { Payer } from '@/domain/household/split';
import { DATE_ORDERS } from '@/domain/reading/dates';
import type { DecimalMark } from '@/domain/values/typedAmount';
import { GUTTER } from '@/src/constants/theme';
import type { Couple } from '@/src/hooks/household/useCouple';
import type { ImportSettings } from '@/src/hooks/imports/useImportSettings';
import { ListCard, Row, Section, Segmented, SwitchRow, Text, VStack } from '../common';

const Setting = <Value extends string>(props: ComponentProps<typeof Segmented<Value>>) => (
  <VStack gap={8} style={styles.setting}>
    <Text aria-hidden weight="medium">
      {props.label}
    </Text>
    <Segmented {...props} />
  </VStack>
);

interface ReadingSettingsProps {
  preview: Preview;
  settings: ImportSettings;
  couple: Couple | null;
  columns: string;
  onEditColumns(): void;
}

/** Each choice appears only where it changes something. */
export function ReadingSettings({
  preview,
  settings: { choices, choose, paidBy, setPaidBy },
  couple,
  columns,
  onEditColumns,
}: ReadingSettingsProps) {
  const { t } = useTranslation();
  const { flipSigns, me, people } = { ...preview, ...choices };

  return (
    <Section title={t('imports.reading.title')}>
      <ListCard>
        <Row
          chevron
          title={t('imports.columns.title')}
          subtitle={columns}
          onPress={onEditColumns}
        />
        <SwitchRow
          title={t('imports.reading.flip')}
          subtitle={t('imports.reading.flipHint')}
          value={flipSigns}
          onChange={(flipped) => choose({ flipSigns: flipped })}
        />
        {preview.dateOrder && (
          <Setting
            label={t('imports.reading.dateOrder')}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: t(`imports.reading.orders.${value}`),
            }))}
            value={choices.dateOrder ?? preview.dateOrder}
            onChange={(dateOrder) => choose({ dateOrder })}
          />
        )}
        {preview.decimalMark && (
          <Setting<DecimalMark>
            label={t('imports.reading.decimalMark')}
            options={[
              { value: '.', label: t('imports.reading.point') },
              { value: ',', label: t('imports.reading.comma') },
            ]}
            value={choices.decimalMark ?? preview.decimalMark}
            onChange={(decimalMark) => choose({ decimalMark })}
          />
        )}
        {people.length > 0 && (
          <Setting
            label={t('imports.reading.me')}
            options={[...people, '']
              .slice(0, 2)
              .map((value) => ({ value, label: value || t('imports.reading.notNamed') }))}
            value={me ?? ''}
            onChange={(name) => choose({ me: name || null })}
          />
        )}
        {couple && preview.entries.some((entry) => !entry.paidBy) && (
          <Setting<Payer>
            label={t('imports.reading.paidBy')}
            options={[
              { value: couple.me.seat, label: t('common.you') },
              { value: couple.partner.seat, label: couple.partner.name },
              { value: 'joint', label: t('household.split.joint') },
            ]}
            value={paidBy ?? couple.me.seat}
            onChange={setPaidBy}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ setting: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
