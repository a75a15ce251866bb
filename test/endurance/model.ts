import type { Edit } from '@/domain/records/edit';

/** What the server should hold, worked out from nothing but the order in which edits reach it. */
export class Model {
  readonly winners = new Map<string, Edit>();
  readonly delivered = new Map<string, Edit>();
  /** The shared edits that lost, or that changed something. */
  readonly logged: Edit[] = [];
  private readonly applied = new Set<string>();

  /** No test clock is within an hour of the truth, so "now" stands for any server time. */
  deliver(edit: Edit) {
    const shared = edit.space.startsWith('households/');
    // A shared edit is judged once. A private one that lost leaves no trace, and is judged again.
    if (this.delivered.has(edit.id) && shared) return;
    this.delivered.set(edit.id, edit);
    const held = this.winners.get(edit.recordId);
    const wins =
      !held || held.id === edit.baseVersion || edit.editedAt > Math.min(held.editedAt, Date.now());
    const repeats =
      held?.deleted === edit.deleted &&
      (edit.deleted || JSON.stringify(held.fields) === JSON.stringify(edit.fields));
    if (shared && !(wins && repeats)) this.logged.push(edit);
    if (!wins || this.applied.has(edit.id)) return;
    this.applied.add(edit.id);
    this.winners.set(edit.recordId, edit);
  }

  entriesIn(space: string) {
    return [...this.winners.values()]
      .filter((edit) => edit.space === space && !edit.deleted)
      .map(({ recordId, fields }) => ({ id: recordId, ...fields }));
  }
}
