import { useTranslation } from 'react-i18next';
import type { ChangeWords } from '@/src/hooks/activity/useEntryChanges';
import { Text } from '../common';

/** "Amount 45.00 → 54.00", a line for each. */
export function ChangeLines({ changes }: { changes: readonly ChangeWords[] }) {
  const { t } = useTranslation();
  return changes.map(({ label, before, after }) => (
    <Text
      key={label}
      aria-label={t('activity.change', { label, before, after })}
      variant="secondary"
      color="quiet"
    >
      {`${label}: ${before} → `}
      <Text variant="secondary" weight="semibold">
        {after}
      </Text>
    </Text>
  ));
}
