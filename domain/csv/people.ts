import { otherSeat, type Seat } from '../household/split';
import { fold } from '../values/text';
import { cleanText } from './cellText';
import type { SeatOf } from './layout';
import type { Destination } from './preview';

export const JOINT = 'joint';

const wholeName = (name: string) => fold(cleanText(name));
const firstName = (name: string) => wholeName(name).split(' ')[0];

/** The partners' names as a file writes them, where they must differ. */
export function payerNames(names: Record<Seat, string>): Record<Seat, string> {
  const distinct = new Set([wholeName(names.a), wholeName(names.b), JOINT, '']).size === 4;
  return distinct ? names : { a: `${names.a} (A)`, b: `${names.b} (B)` };
}

/** Matches the people in a file with the household's two, by name unless `chosen` says. */
export function seatPeople(
  named: readonly string[],
  { mySeat, names }: NonNullable<Destination['household']>,
  chosen: string | null | undefined,
) {
  const distinct = [...new Map(named.map((name) => [wholeName(name), name])).values()];
  const written = payerNames(names);
  const matchBy = (key: (name: string) => string | undefined, seat: Seat) => {
    const matches = distinct.filter((name) => key(name) === key(written[seat]));
    return matches.length === 1 && key(written.a) !== key(written.b) ? matches[0] : undefined;
  };
  const [mine, theirs] = [mySeat, otherSeat(mySeat)].map(
    (seat) => matchBy(wholeName, seat) ?? matchBy(firstName, seat),
  );

  const isMatched = (name: string) => Number(name === mine || name === theirs);
  const people = distinct.sort((a, b) => isMatched(b) - isMatched(a)).slice(0, 2);
  const me =
    chosen === undefined ? (mine ?? people.find((name) => name !== theirs) ?? null) : chosen;
  const seats = new Map(
    people.map((name) => [wholeName(name), name === me ? mySeat : otherSeat(mySeat)]),
  );
  const seatOf: SeatOf = (name) => seats.get(wholeName(name)) ?? null;
  return { people, me, seatOf, sure: chosen !== undefined || !!mine || !!theirs };
}
