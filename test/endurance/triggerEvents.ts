import { server } from '@/dev/seed/server';
import type { Edit } from '@/domain/records/edit';
import { records } from '@/functions/src/platform/records';

/**
 * The events that shared edits raise. Firebase delivers each at least once, but its emulator tries
 * only once and drops some under load, so a test that counts on them delivers them all again.
 */
export class TriggerEvents {
  readonly deliveries: (() => Promise<unknown>)[] = [];

  /** Makes a write, and keeps an event for each document that it changed. */
  async around<Result>(edits: Edit[], write: () => Promise<Result>): Promise<Result> {
    const watched = edits.filter(({ space }) => space.startsWith('households/')).flatMap(watch);
    const read = () => Promise.all(watched.map(({ document }) => document.get()));
    const earlier = await read();
    const result = await write();
    (await read()).forEach((after, index) => {
      const before = earlier[index];
      if (after.exists && !before.updateTime?.isEqual(after.updateTime))
        this.deliveries.push(() => watched[index].deliver(before, after));
    });
    return result;
  }
}

function watch({ id, space, recordId }: Edit) {
  const [spaceKind, spaceId] = space.split('/');
  const { onEntryWritten, onEditSuperseded } = server.functions;
  return [
    {
      document: records(space, 'entries').ref.doc(recordId),
      deliver: (before, after) =>
        onEntryWritten.run({ data: { before, after }, params: { spaceKind, spaceId } } as any),
    },
    {
      document: records(space, 'supersededEdits').ref.doc(id),
      deliver: (_before, data) =>
        onEditSuperseded.run({ data, params: { householdId: spaceId } } as any),
    },
  ];
}
