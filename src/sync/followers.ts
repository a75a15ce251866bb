import { mirroredIn, type Place } from '@/domain/records/collections';
import { isClosed, type Group } from '@/domain/records/groups';
import { kindOfSpace, type Space } from '@/domain/records/space';
import { placeKey } from '@/src/store/recordStore';
import { Follower, type FollowerContext } from './follower';
import { busiestTrip, forgetLeftTrips, membershipsOf } from './memberships';

/**
 * Mirrors every place that the account belongs to, and forgets those it has left. Trips add up over
 * the years, so it goes on listening only to the busiest and to any that is on screen.
 */
export class Followers {
  private readonly running = new Map<string, Follower>();
  private readonly onScreen: Space[] = [];
  private active = false;

  constructor(
    private readonly context: FollowerContext,
    private readonly userId: string,
  ) {}

  get dropped(): boolean {
    return [...this.running.values()].some(({ health }) => health === 'dropped');
  }

  /** Starts each from its cursor, with no backoff left over. */
  start() {
    this.stop();
    this.active = true;
    this.update();
  }

  stop() {
    this.active = false;
    for (const key of this.running.keys()) this.unfollow(key);
  }

  /** Until the result is called. */
  keepFresh(space: Space): () => void {
    this.onScreen.push(space);
    this.update();
    return () => {
      this.onScreen.splice(this.onScreen.indexOf(space), 1);
      // One screen of a trip often gives way to another, which should not start the listeners again.
      queueMicrotask(() => this.update());
    };
  }

  update() {
    if (!this.active) return;
    const { mirror } = this.context;
    const held = new Set<string>();
    const wanted = [busiestTrip(mirror), ...this.onScreen];

    for (const { space, group } of membershipsOf(mirror, this.userId)) {
      const isUnwanted = kindOfSpace(space) === 'trips' && !wanted.includes(space);
      const mayRest = group && (isClosed(group) || isUnwanted);
      for (const place of mirroredIn(space)) {
        held.add(placeKey(place));
        if (mayRest && this.hasReadToTheEnd(place, group)) this.unfollow(placeKey(place));
        else this.follow(place, group?.epoch ?? 0);
      }
    }

    for (const key of this.running.keys()) if (!held.has(key)) this.unfollow(key);
    for (const place of mirror.cursors.places()) {
      if (held.has(placeKey(place))) continue;
      mirror.cursors.set(place, undefined);
      // What a failed removal leaves has no cursor, and is removed at the next start.
      mirror.reset(place).catch(() => undefined);
    }
    void forgetLeftTrips(mirror, this.userId);
    this.context.onHealthChanged();
  }

  private hasReadToTheEnd(place: Place, group: Group): boolean {
    const cursor = this.context.mirror.cursors.get(place);
    return (
      cursor?.epoch === group.epoch && cursor.coverage === 'all' && cursor.since > group.syncedAt
    );
  }

  private follow(place: Place, epoch: number) {
    const follower = this.running.get(placeKey(place));
    if (follower?.epoch === epoch && !follower.lostCursor) return;
    follower?.stop();
    this.running.set(placeKey(place), new Follower(this.context, place, epoch));
  }

  private unfollow(key: string) {
    this.running.get(key)?.stop();
    this.running.delete(key);
  }
}
