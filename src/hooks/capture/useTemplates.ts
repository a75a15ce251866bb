import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Template, TemplateFields } from '@/domain/capture/template';
import type { Ledger } from '@/domain/ledger/ledger';
import { compareText } from '@/domain/values/text';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useCoverage, useRecords } from '../records/useRecords';
import { useOwnSpace, useSync } from '../session/useSession';

export function useTemplates() {
  const { t } = useTranslation();
  const [sync, space] = [useSync(), useOwnSpace()];
  const all = useRecords(space, 'templates');
  const save = (fields: TemplateFields, id: string = uuid()) =>
    sync.commit(saving(space, 'templates', id, fields));

  return {
    arrived: useCoverage(space, 'templates') === 'all' || all.length > 0,
    /** Oldest first, so that each stays where the thumb has learnt to find it. */
    of: ({ id }: Ledger): Template[] =>
      all
        .filter(({ ledgerId }) => ledgerId === id)
        .sort((a, b) => a.createdAt - b.createdAt || compareText(a.label, b.label)),
    save,
    remove: (template: Template) =>
      void sync
        .commit(deleting(space, 'templates', template.id))
        .then(
          () => feedback.undoable(t('templates.deleted'), () => save(template, template.id)),
          feedback.failed,
        ),
  };
}
