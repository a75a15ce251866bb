import { getAuth } from 'firebase-admin/auth';
import { PROJECT_ID, urlOf } from '@/dev/ports';
import { ports } from '@/dev/stack/settings';

type Holding = [where: string, content: string];

/** Every document in the emulator, at any depth, in collections that we know of or not. */
export async function allDocuments(): Promise<Holding[]> {
  const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${urlOf(ports.firestore)}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json()).flatMap(({ document }) =>
    document ? [[document.name.slice(root.length + 1), JSON.stringify(document.fields)]] : [],
  );
}

async function allUsers(pageToken?: string): Promise<Holding[]> {
  const page = await getAuth().listUsers(1000, pageToken);
  const users = page.users.map((user): Holding => [`auth/${user.uid}`, JSON.stringify(user)]);
  return page.pageToken ? [...users, ...(await allUsers(page.pageToken))] : users;
}

export const wholeServer = async () => [...(await allDocuments()), ...(await allUsers())];

/** Where any of some texts is found, in a path or in content, in any case. */
export const placesOf = (traces: string[], holdings: Holding[]): string[] =>
  holdings
    .filter((holding) => {
      const text = holding.join().toLowerCase();
      return traces.some((trace) => text.includes(trace.toLowerCase()));
    })
    .map(([where]) => where);
