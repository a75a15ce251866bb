import { toRefusal, type RefusalReason } from '@/domain/server/refusal';
import { SECOND } from '@/domain/values/duration';
import type { Remote } from '@/src/api/remote';
import { placeKey } from '@/src/store/recordStore';
import type { Mirror } from './mirror';
import type { Outbox, Queued } from './outbox';
import { backoff, withTimeout } from './timing';

const BATCH_SIZE = 200;
const timeLimitFor = (batch: Queued[]) => 20 * SECOND + batch.length * 250;

const PASSING: RefusalReason[] = ['offline', 'signedOut', 'unexpected'];

/** It depends on no earlier edit, so it need not wait behind a long import. */
const isNewTypedEntry = ({ edit }: Queued) =>
  edit.collection === 'entries' && edit.baseVersion === null && !edit.yields;

/** After this many in a row, the cause is shared: the rest that were made with them are refused too. */
const REFUSALS_TRIED_ALONE = 5;

const madeTogether = ({ edit: a }: Queued, { edit: b }: Queued) =>
  placeKey(a) === placeKey(b) && a.editedAt === b.editedAt;

/** The edits at the head of the queue that were made together, in one place. */
function nextBatch(waiting: Queued[], size: number): Queued[] {
  const [first] = waiting;
  if (!first) return [];
  const urgent = first.edit.yields && waiting.find(isNewTypedEntry);
  if (urgent) return [urgent];

  const recordIds = new Set<string>();
  const candidates = waiting.slice(0, size);
  const end = candidates.findIndex(
    (item) =>
      !madeTogether(item, first) || recordIds.size === recordIds.add(item.edit.recordId).size,
  );
  return end < 0 ? candidates : candidates.slice(0, end);
}

/** Sends the outbox in order, waiting out a lost connection and stepping over a refused edit. */
export class Sender {
  private sending = false;
  private stopped = false;
  private failures = 0;
  private refusalsInARow = 0;
  private batchSize = BATCH_SIZE;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly remote: Remote,
    private readonly outbox: Outbox,
    private readonly mirror: Mirror,
  ) {}

  /** Tries now, whatever the backoff. */
  wake() {
    this.failures = 0;
    void this.drain();
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.retryTimer);
  }

  private async drain() {
    if (this.sending) return;
    this.sending = true;
    clearTimeout(this.retryTimer);
    try {
      while (!this.stopped && (await this.sendNext())) this.failures = 0;
    } catch {
      if (!this.stopped)
        this.retryTimer = setTimeout(() => void this.drain(), backoff(++this.failures));
    } finally {
      this.sending = false;
    }
  }

  private async sendNext(): Promise<boolean> {
    const batch = nextBatch(this.outbox.waiting(), this.batchSize);
    const edits = batch.map(({ edit }) => edit);
    const [first] = batch;
    if (!first) return false;

    try {
      const stored = await withTimeout(this.remote.send(first.edit, edits), timeLimitFor(batch));
      if (this.stopped) return false;
      // In this order, a restart between any two steps still shows the record.
      await this.mirror.put(first.edit, stored);
      await this.mirror.save();
      if (!this.stopped) await this.outbox.remove(batch);
      this.batchSize = Math.min(BATCH_SIZE, this.batchSize * 2);
      this.refusalsInARow = 0;
    } catch (error) {
      const { reason } = toRefusal(error);
      if (this.stopped || PASSING.includes(reason)) throw error;
      // Halving finds the refused edit without taking its neighbours with it.
      if (batch.length > 1) this.batchSize = Math.ceil(batch.length / 2);
      else await this.refuse(first, reason);
    }
    return true;
  }

  private async refuse(item: Queued, reason: RefusalReason) {
    const withIt = this.outbox.waiting().filter((other) => madeTogether(other, item));
    const refused = ++this.refusalsInARow < REFUSALS_TRIED_ALONE ? [item] : withIt;
    if (refused.length === withIt.length) this.refusalsInARow = 0;
    await this.outbox.refuse(refused, reason);
  }
}
