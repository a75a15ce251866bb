import { DAY } from '../values/duration';
import { applyEdit, judgeEdit, type Edit } from './edit';

const at = (time: string) => Date.parse(`2027-01-08T${time}Z`);

const edit = (id: string, editedAt: number, changes = {}): Edit => ({
  id,
  space: 'users/maya',
  collection: 'entries',
  recordId: 'lunch',
  fields: { date: '2027-01-08' },
  deleted: false,
  baseVersion: 'first',
  editedAt,
  yields: false,
  ...changes,
});

const first = {
  ...applyEdit(undefined, edit('first', at('09:00')), 'maya'),
  syncedAt: at('09:00'),
};
const after = (made: Edit, syncedAt: number) => ({ ...applyEdit(first, made, 'maya'), syncedAt });

it('keeps the phone’s 10:05 edit when the tablet’s 10:00 one arrives later', () => {
  const stored = after(edit('phone', at('10:05')), at('10:05'));
  expect(judgeEdit(stored, edit('tablet', at('10:00')))).toBe('superseded');
  expect(judgeEdit(stored, edit('tablet', at('10:10')))).toBe('apply');
  expect(judgeEdit(stored, edit('phone', at('10:05')))).toBe('duplicate');
});

it('is not ruled by a clock that is a year wrong', () => {
  const fromFastClock = after(edit('fast', at('10:00') + 365 * DAY), at('10:00'));
  expect(judgeEdit(fromFastClock, edit('right', at('10:01')))).toBe('apply');
  expect(judgeEdit(first, edit('slow', at('10:00') - 365 * DAY))).toBe('apply');
});

it('lets what the app does by itself give way to anything it has not seen', () => {
  expect(
    judgeEdit(first, edit('occurrence', at('11:00'), { yields: true, baseVersion: null })),
  ).toBe('yielded');
  expect(judgeEdit(first, edit('rate', at('11:00'), { yields: true }))).toBe('apply');
});

it('lets a person’s earlier offline edit win over what the app did by itself', () => {
  const adjusted = after(edit('rate', at('10:05'), { yields: true }), at('10:05'));
  expect(judgeEdit(adjusted, edit('tablet', at('10:00')))).toBe('apply');

  const occurrence = edit('posted', at('10:05'), { yields: true, baseVersion: null });
  const posted = { ...applyEdit(undefined, occurrence, 'maya'), syncedAt: at('10:05') };
  expect(judgeEdit(posted, edit('tablet', at('10:00'), { deleted: true }))).toBe('apply');
});

it('remembers every month a record was in, even in a tombstone', () => {
  const moved = after(edit('move', 1, { fields: { date: '2026-11-30' } }), 1);
  const tombstone = applyEdit(moved, edit('delete', 2, { fields: {}, deleted: true }), 'maya');
  expect(tombstone).toMatchObject({ months: ['2027-01', '2026-11'], revision: 3, deletedAt: 2 });
  expect(tombstone).not.toHaveProperty('date');
});
