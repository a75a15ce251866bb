import { act, fireEvent, screen } from 'expo-router/testing-library';
import { entryFields } from '@/dev/seed/entryFields';
import { rowIdOf } from '@/domain/imports/record';
import { Refusal } from '@/domain/server/refusal';
import { creating } from '@/src/sync/changes';
import { Sync } from '@/src/sync/sync';
import { fakeBackend, PERSONAL } from '@/test/fakes/backend';
import { launch, pass } from '@/test/screens/launch';

it('drops the rows that have not been sent, and finishes after a restart if it was cut off', async () => {
  const { backend, add } = fakeBackend();
  const remote = backend.remoteFor();
  backend.remoteFor = () => ({ ...remote, send: () => new Promise<never>(() => undefined) });
  add(PERSONAL.space, 'imports', {
    ...{ id: 'file', ledgerId: PERSONAL.id, shared: false, fileName: 'bank.csv', count: 2 },
    ...{ status: 'open', payments: [], settlementIds: [] },
  });
  const asked = () =>
    backend.call.mock.calls.flatMap(([, input]) => (input?.importId ? input.action : []));
  const opening = jest.spyOn(Sync, 'open');
  const services = await launch({ backend, link: '/import' });
  const sync = await opening.mock.results[0].value;
  const row = entryFields({ id: 'maya' }, PERSONAL, { cost: '5', importId: 'file' });
  await act(() =>
    sync.commit([0, 1].map((at) => creating(PERSONAL.space, 'entries', rowIdOf('file', at), row))),
  );

  backend.call.mockRejectedValue(new Refusal('unexpected'));
  fireEvent.press(screen.getByLabelText('Undo the import of bank.csv'));
  await pass(100);
  fireEvent.press(screen.getByText('Undo import'));
  await pass(2000);
  expect([sync.store.getState().unsent, asked().includes('undo')]).toEqual([0, true]);

  screen.unmount();
  backend.call.mockClear();
  await launch({ backend, services });
  expect(asked()).toEqual(['undo']);
});
