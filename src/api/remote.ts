import { editHouseholdCall } from '@/domain/household/calls';
import { writerOf, type Place } from '@/domain/records/collections';
import type { Edit } from '@/domain/records/edit';
import type { Envelope } from '@/domain/records/envelope';
import { householdIdOf } from '@/domain/records/space';
import { catchUpCall } from '@/domain/recurring/calls';
import { serverTimeCall } from '@/domain/server/call';
import { Refusal } from '@/domain/server/refusal';
import type { Day } from '@/domain/values/day';
import { createCaller } from './calls';
import { fetchDatedFrom, listenForChanges, type ChangeListener, type Position } from './changes';
import type { Firebase } from './firebase';
import { setNetwork } from './network';
import { writeEdits } from './writeEdits';

/** The server as one account's sync sees it. Every failure is a Refusal. */
export interface Remote {
  listen(place: Place, from: Position, listener: ChangeListener): () => void;
  fetchDatedFrom(place: Place, first: Day): Promise<Envelope[]>;
  /** Sends edits of one place, and returns each record as it stands afterwards. */
  send(place: Place, edits: Edit[]): Promise<Envelope[]>;
  serverTime(): Promise<number>;
  /** Turning it back on reconnects at once, where Firestore would wait out its backoff. */
  setNetwork(enabled: boolean): Promise<void>;
}

export function createRemote(firebase: Firebase, userId: string): Remote {
  const { auth, firestore } = firebase;
  const call = createCaller(firebase);

  /** A lapsed sign-in looks like a forbidden write, and must not get an edit refused. */
  async function requireSignIn() {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new Refusal('signedOut');
  }

  async function sendThroughFunction(edits: Edit[]) {
    const stored: Envelope[] = [];
    for (const { space, deleted, ...edit } of edits) {
      const input = editHouseholdCall.input.safeParse({
        ...edit,
        householdId: householdIdOf(space),
      });
      if (deleted || !input.success) throw new Refusal('invalid');
      stored.push(await call(editHouseholdCall, input.data));
    }
    return stored;
  }

  async function postPreviewed(edits: Edit[]) {
    const lastOfEachRule = new Map(edits.map((edit) => [edit.previews?.ruleId, edit]));
    for (const { space, previews } of lastOfEachRule.values()) {
      if (!previews) continue;
      const { ruleId, through } = previews;
      await call(catchUpCall, { householdId: householdIdOf(space), ruleIds: [ruleId], through });
    }
  }

  return {
    listen: (place, from, listener) => listenForChanges(firestore, userId, place, from, listener),
    fetchDatedFrom: (place, first) => fetchDatedFrom(firestore, place, first),
    serverTime: () => call(serverTimeCall, null),
    setNetwork: (enabled) => setNetwork(firestore, enabled),

    async send(place, edits) {
      await requireSignIn();
      const sending =
        writerOf(place) === 'members'
          ? sendThroughFunction(edits)
          : postPreviewed(edits).then(() => writeEdits(firebase, userId, edits));
      return sending.finally(requireSignIn);
    },
  };
}
