import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HappeningOf } from '@/domain/activity/event';
import type { Ledger } from '@/domain/ledger/ledger';
import { monthOf } from '@/domain/values/day';
import { useRestoreEntry } from '@/src/hooks/activity/useRestoreEntry';
import { useSharedEntry } from '@/src/hooks/household/useSharedEntry';
import { entryTitle } from '@/src/hooks/ledger/useEntryWords';
import { Button, Notice, Sheet, TILE_INSET } from '../common';
import { EntrySheet } from '../ledger/EntrySheet';

interface LoggedEntryProps {
  ledger: Ledger;
  what: HappeningOf<'entry'>;
}

const useLoggedEntry = ({ ledger, what }: LoggedEntryProps) =>
  useSharedEntry(ledger, what.entryId, monthOf(what.entry.date));

/** Shown for as long as the entry stays deleted. */
export function RestoreButton(props: LoggedEntryProps) {
  const { t } = useTranslation();
  const [{ deleted }, restore] = [useLoggedEntry(props), useRestoreEntry(props.ledger)];
  if (!deleted) return null;
  return (
    <Button
      label={t('activity.restore')}
      icon="arrow-undo"
      variant="link"
      small
      onPress={() => restore.run(deleted)}
      style={styles.restore}
    />
  );
}

/** The entry that an event is about, as it is now. */
export function LoggedEntrySheet({ onClose, ...props }: LoggedEntryProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { entry, loading } = useLoggedEntry(props);
  if (entry) return <EntrySheet ledger={props.ledger} entry={entry} onClose={onClose} />;
  if (loading) return null;
  return (
    <Sheet title={entryTitle(props.what.entry)} onClose={onClose}>
      <Notice tone="neutral" icon="trash" message={t('activity.gone')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  restore: { alignSelf: 'flex-start', marginTop: -16, marginLeft: TILE_INSET },
});
