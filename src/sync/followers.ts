import { mirroredIn, type Place, type RecordOf } from '@/domain/records/collections';
import { isLive, ONLY } from '@/domain/records/envelope';
import { hasLeftTrip, isClosed, type Group } from '@/domain/records/groups';
import { kindOfSpace, ROOT, userSpace, type Space } from '@/domain/records/space';
import { placeKey, shardKey } from '@/src/store/recordStore';
import { Follower, type FollowerContext } from './follower';
import type { Mirror } from './mirror';

interface Membership {
  space: Space;
  group?: Group;
}

function membershipsOf(mirror: Mirror, userId: string): Membership[] {
  const own = userSpace(userId);
  const standing = mirror.table(shardKey({ space: own, collection: 'standing' }))?.get(ONLY) as
    RecordOf<'standing'> | undefined;
  const shared = mirroredIn(ROOT)
    .flatMap((place) => {
      const groups = (mirror.table(shardKey(place))?.all() ?? []) as Group[];
      return groups
        .filter(isLive)
        .map((group) => ({ space: `${place.collection}/${group.id}` as Space, group }));
    })
    .filter(({ space, group }) => kindOfSpace(space) !== 'trips' || !hasLeftTrip(group, standing));
  return [{ space: own }, { space: ROOT }, ...shared];
}

/** Follows every place that the account belongs to, and forgets those it has left. */
export class Followers {
  private readonly running = new Map<string, Follower>();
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

  update() {
    if (!this.active) return;
    const { mirror } = this.context;
    const held = new Set<string>();

    for (const { space, group } of membershipsOf(mirror, this.userId)) {
      for (const place of mirroredIn(space)) {
        held.add(placeKey(place));
        if (group && this.hasReadToTheEnd(place, group)) this.unfollow(placeKey(place));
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
    this.context.onHealthChanged();
  }

  private hasReadToTheEnd(place: Place, group: Group): boolean {
    const cursor = this.context.mirror.cursors.get(place);
    return (
      isClosed(group) &&
      cursor?.epoch === group.epoch &&
      cursor.coverage === 'all' &&
      cursor.since > group.syncedAt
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
