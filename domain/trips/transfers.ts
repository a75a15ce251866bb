import type { Amount } from '../values/money';
import { compareText } from '../values/text';

export interface Net {
  placeId: string;
  net: Amount;
}

export interface Transfer {
  from: string;
  to: string;
  amount: Amount;
}

/** The exact search looks at every subset of the people with a balance. */
const MOST_PEOPLE_SEARCHED = 16;

const largestFirst = (a: Net, b: Net) =>
  Math.abs(b.net) - Math.abs(a.net) || compareText(a.placeId, b.placeId);

/** The largest debtor pays the largest creditor, until nobody owes. */
function matchLargest(group: readonly Net[]): Transfer[] {
  const open = group.map((person) => ({ ...person }));
  const transfers: Transfer[] = [];
  for (;;) {
    open.sort(largestFirst);
    const [debtor, creditor] = [open.find(({ net }) => net < 0), open.find(({ net }) => net > 0)];
    if (!debtor || !creditor) return transfers;
    const amount = Math.min(-debtor.net, creditor.net);
    transfers.push({ from: debtor.placeId, to: creditor.placeId, amount });
    debtor.net += amount;
    creditor.net -= amount;
  }
}

const lowestBit = (bits: number) => bits & -bits;
const indexOfBit = (bit: number) => 31 - Math.clz32(bit);

/**
 * Splits people into as many groups that sum to zero as possible. A subset is a bit mask, and it
 * holds as many groups as its best part with one person fewer, plus one if it sums to zero itself.
 */
function zeroSumGroups(people: readonly Net[]): Net[][] {
  const subsets = 1 << people.length;
  const sums = new Float64Array(subsets);
  const mostGroups = new Uint8Array(subsets);
  const addedLast = new Uint16Array(subsets);

  for (let subset = 1; subset < subsets; subset++) {
    const first = lowestBit(subset);
    sums[subset] = (sums[subset ^ first] ?? 0) + (people[indexOfBit(first)]?.net ?? 0);
    let most = -1;
    for (let untried = subset; untried > 0; untried &= untried - 1) {
      const person = lowestBit(untried);
      const groups = mostGroups[subset ^ person] ?? 0;
      if (groups <= most) continue;
      most = groups;
      addedLast[subset] = person;
    }
    mostGroups[subset] = sums[subset] === 0 ? most + 1 : most;
  }

  const groups: Net[][] = [];
  for (let subset = subsets - 1, closed = subset; subset > 0;) {
    subset ^= addedLast[subset] ?? subset;
    if (sums[subset] !== 0) continue;
    const group = closed ^ subset;
    groups.push(people.filter((_, index) => group & (1 << index)));
    closed = subset;
  }
  return groups;
}

/** A group of n needs n − 1 transfers, so the most groups give the fewest transfers. */
export function fewestTransfers(nets: readonly Net[]): Transfer[] {
  const people = nets.filter(({ net }) => net !== 0).sort(largestFirst);
  const groups = people.length > MOST_PEOPLE_SEARCHED ? [people] : zeroSumGroups(people);
  return groups
    .flatMap(matchLargest)
    .sort((a, b) => b.amount - a.amount || compareText(a.from, b.from) || compareText(a.to, b.to));
}
