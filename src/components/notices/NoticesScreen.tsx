import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { GUTTER } from '@/src/constants/theme';
import { useNotices } from '@/src/hooks/notices/useNotices';
import { useNotificationPermission } from '@/src/hooks/notices/useNotificationPermission';
import { useCoverage } from '@/src/hooks/records/useRecords';
import { useOwnSpace } from '@/src/hooks/session/useSession';
import { Arriving, CardSlice, EmptyState, Header, Notice, Screen, TILE_INSET } from '../common';
import { NoticeRow } from './NoticeRow';

function NoNotices() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notices' });
  const router = useRouter();
  if (useCoverage(useOwnSpace(), 'notices') === 'none') return <Arriving />;
  return (
    <EmptyState
      icon="notifications"
      title={t('emptyTitle')}
      hint={t('emptyHint')}
      action={{ label: t('toBudgets'), onPress: () => router.dismissTo('/plan?section=budgets') }}
    />
  );
}

export function NoticesScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notices' });
  const { notices, readUpTo, markRead } = useNotices();
  const { off, turnOn } = useNotificationPermission();
  // What was unread on arrival keeps its mark for as long as the screen is open.
  const [readBefore] = useState(readUpTo);
  useEffect(markRead, [markRead]);

  return (
    <Screen fixed header={<Header title={t('title')} />}>
      {off && (
        <View style={styles.padded}>
          <Notice
            icon="notifications-off"
            message={t('off')}
            action={{ label: t('turnOn'), onPress: turnOn.run }}
          />
        </View>
      )}
      <FlatList
        data={notices}
        keyExtractor={({ notice }) => notice.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === notices.length - 1} inset={TILE_INSET}>
            <NoticeRow {...item} unread={item.notice.createdAt > readBefore} />
          </CardSlice>
        )}
        ListEmptyComponent={NoNotices}
        contentContainerStyle={styles.padded}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
});
