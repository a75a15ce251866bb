import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayAt } from '@/domain/values/day';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import { alertWords } from '@/src/hooks/notices/alertWords';
import { routeOfNotice, type LedgerNotice } from '@/src/hooks/notices/useNotices';
import { Icon, IconTile, Row } from '../common';

export function NoticeRow({ notice, ledger, unread }: LedgerNotice & { unread: boolean }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'notices' });
  const [router, format, dayName] = [useRouter(), useFormat(), useDayName()];
  const { title, detail } = alertWords(notice, useCategories(ledger), format);
  const when = t('when', {
    day: dayName(dayAt(notice.createdAt)),
    time: format.time(notice.createdAt),
  });

  return (
    <Row
      testID="notice-row"
      title={title}
      subtitle={`${detail}\n${t('inLedger', { ledger: ledgerName(ledger), text: when })}`}
      leading={
        notice.threshold === 100 ? (
          <IconTile icon="warning" hue="coral" />
        ) : (
          <IconTile icon="speedometer" hue="amber" />
        )
      }
      trailing={
        unread && (
          <View role="img" aria-label={t('unread')}>
            <Icon name="ellipse" size={10} color="accent" />
          </View>
        )
      }
      onPress={ledger.archived ? undefined : () => router.dismissTo(routeOfNotice(notice))}
    />
  );
}
