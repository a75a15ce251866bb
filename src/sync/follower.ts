import { collectionNamed, type Place } from '@/domain/records/collections';
import type { Day } from '@/domain/values/day';
import { MINUTE, SECOND } from '@/domain/values/duration';
import type { Changes, Position } from '@/src/api/changes';
import type { Remote } from '@/src/api/remote';
import type { Cursor } from './cursors';
import type { Mirror } from './mirror';
import type { MarkMoment } from './serverClock';
import { backoff } from './timing';

/** A write can commit a little after the time it is stamped with, so cursors stay this far back. */
const OVERLAP = MINUTE;

export interface FollowerContext {
  remote: Remote;
  mirror: Mirror;
  markMoment: MarkMoment;
  /** A new device fetches records from this day on before the rest. */
  firstRecentDay: Day;
  onHealthChanged(): void;
}

/** One reading of a place, from its cursor through any full pages to a live listener. */
interface Pass {
  startedAt: ReturnType<MarkMoment>;
  unsubscribe?: () => void;
}

/** Keeps one place of the mirror up to date. */
export class Follower {
  health: 'starting' | 'live' | 'dropped' = 'starting';
  private pass: Pass | undefined;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private hadCursor = false;

  constructor(
    private readonly context: FollowerContext,
    private readonly place: Place,
    readonly epoch: number,
  ) {
    void this.start();
  }

  /** The mirror found the place damaged, so it has to be read again from the start. */
  get lostCursor(): boolean {
    return this.hadCursor && !this.context.mirror.cursors.get(this.place);
  }

  stop() {
    clearTimeout(this.timer);
    this.pass?.unsubscribe?.();
    this.pass = undefined;
  }

  private async start() {
    const { remote, mirror, markMoment, firstRecentDay } = this.context;
    this.stop();
    const pass: Pass = (this.pass = { startedAt: markMoment() });
    try {
      if (mirror.cursors.get(this.place)?.epoch !== this.epoch)
        await mirror.reset(this.place, this.epoch);
      this.hadCursor = true;
      const cursor = mirror.cursors.get(this.place);
      if (cursor?.coverage === 'none' && collectionNamed(this.place.collection).monthly) {
        const recent = await remote.fetchDatedFrom(this.place, firstRecentDay);
        if (this.pass === pass) await mirror.put(this.place, recent);
        await this.moveCursor(pass, () => ({ coverage: 'recent' }));
      }
      this.listen(pass, { time: cursor?.since ?? 0 });
    } catch {
      this.retry(pass);
    }
  }

  private listen(pass: Pass, from: Position) {
    if (this.pass !== pass) return;
    pass.unsubscribe = this.context.remote.listen(this.place, from, {
      onChanges: (changes) => void this.receive(pass, changes).catch(() => this.retry(pass)),
      onError: () => this.retry(pass),
    });
  }

  private async receive(pass: Pass, { records, current, nextPage }: Changes) {
    if (this.pass !== pass) return;
    if (current && nextPage) pass.unsubscribe?.();
    if (records.length > 0) {
      // Another pass, once the overlap is behind it, lets the cursor move past these records.
      this.restartIn(OVERLAP + SECOND);
      void this.context.mirror.put(this.place, records).catch(() => this.retry(pass));
    }
    if (current || records.length === 0) this.setHealth(current ? 'live' : 'dropped');
    if (!current) return;

    this.failures = 0;
    await this.moveCursor(pass, ({ coverage }) => ({ coverage: nextPage ? coverage : 'all' }));
    if (nextPage) this.listen(pass, nextPage);

    const startedAt = await pass.startedAt();
    if (startedAt === null) return;
    const readUpTo = Math.floor(Math.min(startedAt - OVERLAP, nextPage?.time ?? Infinity));
    await this.moveCursor(pass, ({ since }) => ({ since: Math.max(since, readUpTo) }));
  }

  private moveCursor(pass: Pass, changes: (cursor: Cursor) => Partial<Cursor>) {
    return this.context.mirror.moveCursor(this.place, (cursor) =>
      this.pass === pass ? { ...cursor, ...changes(cursor) } : cursor,
    );
  }

  private retry(pass: Pass) {
    if (this.pass !== pass) return;
    this.stop();
    this.setHealth('dropped');
    this.restartIn(backoff(++this.failures));
  }

  private restartIn(delay: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.start(), delay);
  }

  private setHealth(health: Follower['health']) {
    if (this.health === health) return;
    this.health = health;
    this.context.onHealthChanged();
  }
}
