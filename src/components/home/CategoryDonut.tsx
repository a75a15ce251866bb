import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useBudgetStanding } from '@/src/hooks/budgets/useBudgetStanding';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { useBudgetMonth } from '@/src/hooks/ledger/useBudgetMonth';
import { useSummaries } from '@/src/hooks/records/useRecords';
import { HStack, Icon, ListCard, Text, Touchable } from '../common';
import { DonutPanel } from '../insights/DonutPanel';
import { InsightsRow } from '../insights/InsightsRow';

/** This month by category, and the way to Insights, which stays while a new month is still empty. */
export function CategoryDonut({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, styles, summaries] = [useRouter(), useStyles(), useSummaries(ledger.space)];
  const [{ spent, categories }, { name }] = [useBudgetStanding(ledger), useBudgetMonth(ledger)];
  const open = () => router.navigate({ pathname: '/insights', params: { ledger: ledger.id } });

  if (categories.some((each) => each.spent > 0)) {
    return (
      <Touchable testID="donut" onPress={open}>
        <DonutPanel {...{ name, spent, categories }} currency={ledger.currency}>
          <HStack style={styles.link}>
            <Icon name="stats-chart" size={16} color="accent" />
            <Text variant="secondary" weight="semibold" color="accent" grow>
              {t('insights.open')}
            </Text>
            <Icon name="chevron-forward" size={16} color="accent" />
          </HStack>
        </DonutPanel>
      </Touchable>
    );
  }
  if (!Object.values(summaries).some(({ ledgers }) => ledgers[ledger.id])) return null;
  return (
    <ListCard>
      <InsightsRow ledger={ledger} />
    </ListCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  link: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.tintBorder },
}));
