import { useWatch } from 'react-hook-form';
import { categorySchema, HUES, type Category } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import { fold } from '@/domain/values/text';
import { useAction } from '../common/useAction';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useCategories } from '../ledger/useCategories';
import { useCategoryActions, type CategoryLook } from './useCategoryActions';

const lookSchema = categorySchema.pick({ name: true, icon: true, hue: true, forIncome: true });

/** Edits a category or, given none, adds one. */
export function useCategoryForm(ledger: Ledger, category?: Category) {
  const actions = useCategoryActions(ledger);
  const others = useCategories(ledger).list.filter(({ id }) => id !== category?.id);
  // Merchant rules and imports find a category by its name.
  const isFree = ({ name }: CategoryLook) => !others.some((each) => fold(each.name) === fold(name));
  const unusedHue = HUES.find((hue) => !others.some((each) => each.hue === hue));

  const form = useSchemaForm(lookSchema.refine(isFree, { path: ['name'], error: 'nameTaken' }), {
    name: category?.name ?? '',
    icon: category?.icon ?? 'pricetag',
    hue: category?.hue ?? unusedHue ?? 'blue',
    forIncome: category?.forIncome ?? false,
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const finish = useAction(async (work: () => Promise<void>) => {
    await work();
    guard.leave();
  });

  return {
    control: form.control,
    look: useWatch({ control: form.control }) as CategoryLook,
    others,
    guard,
    refusal: finish.refusal,
    submit: form.handleSubmit((look) =>
      finish.run(() => (category ? actions.change(category, look) : actions.add(look))),
    ),
    remove: (heir: Category) => category && finish.run(() => actions.remove(category, heir)),
  };
}
