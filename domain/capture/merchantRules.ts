import { z } from 'zod';
import { otherCategoryId, type Category } from '../ledger/category';
import { MAX_PAYEE_LENGTH, type EntryKind } from '../ledger/entry';
import { positionSchema } from '../values/position';
import { compareText, fold, idSchema, nameSchema, requiredText } from '../values/text';
import { categoryCalled, counterpartIn } from './categoryNames';

export const merchantRuleSchema = z.strictObject({
  match: requiredText(MAX_PAYEE_LENGTH),
  categoryId: idSchema,
  /** The category's name when the rule was saved, for when it has been renamed or is gone. */
  categoryName: nameSchema,
  order: positionSchema,
});
export type MerchantRule = z.infer<typeof merchantRuleSchema> & { id: string };

/** Keyboards, receipts and banks differ in case, accents, spacing and the shape of apostrophes. */
const comparable = (text: string) => fold(text).replace(/[‘’`]/g, "'").replace(/\s+/g, ' ').trim();

export const inOrder = <Rule extends MerchantRule>(rules: readonly Rule[]): Rule[] =>
  [...rules].sort((a, b) => a.order - b.order || compareText(a.id, b.id));

export const ruleWithText = <Rule extends MerchantRule>(rules: readonly Rule[], text: string) =>
  rules.find(({ match }) => comparable(match) === comparable(text));

/** The first of some ordered rules that matches a text. */
export const firstMatch = <Rule extends MerchantRule>(ordered: readonly Rule[], text: string) =>
  ordered.find(({ match }) => comparable(text).includes(comparable(match)));

export const suitsKind = ({ id, ledgerId, forIncome }: Category, kind: EntryKind): boolean =>
  id === otherCategoryId(ledgerId) || forIncome === (kind === 'income');

/**
 * Gives a payee its category in one ledger, or null. `categories` are those of all the person's
 * ledgers. The first matching rule decides, even where the ledger has no category for it.
 */
export function merchantMatcher(
  rules: readonly MerchantRule[],
  categories: readonly Category[],
  ledgerId: string,
) {
  const texts = inOrder(rules).map((rule) => ({ rule, text: comparable(rule.match) }));
  const targets = new Map<MerchantRule, Category | undefined>();

  function targetOf(rule: MerchantRule) {
    if (!targets.has(rule)) {
      const id =
        counterpartIn(categories, ledgerId, rule.categoryId) ??
        categoryCalled(categories, ledgerId, rule.categoryName);
      targets.set(
        rule,
        categories.find((category) => category.id === id),
      );
    }
    return targets.get(rule);
  }

  return (payee: string, kind: EntryKind = 'expense'): string | null => {
    const wanted = comparable(payee);
    const found = texts.find(({ text }) => wanted.includes(text));
    const category = found && targetOf(found.rule);
    return category && suitsKind(category, kind) ? category.id : null;
  };
}

const numbered = (list: readonly MerchantRule[]) => list.map((rule, order) => ({ ...rule, order }));

const movedAmong = (before: readonly MerchantRule[], after: readonly MerchantRule[]) =>
  numbered(after).filter(({ id, order }) => before.find((rule) => rule.id === id)?.order !== order);

/** The rules to write to save one. It goes above any rule that would otherwise always win. */
export function savingRule(
  rules: readonly MerchantRule[],
  saved: Omit<MerchantRule, 'order'>,
): MerchantRule[] {
  const ordered = inOrder(rules);
  const others = ordered.filter(({ id }) => id !== saved.id);
  const broader = firstMatch(others, saved.match);
  const places = [
    ordered.findIndex(({ id }) => id === saved.id),
    others.findIndex((rule) => rule === broader),
    others.length,
  ];
  const rule = { ...saved, order: Math.min(...places.filter((place) => place >= 0)) };
  others.splice(rule.order, 0, rule);
  return [rule, ...movedAmong(rules, others).filter(({ id }) => id !== rule.id)];
}

/** The rules to write to move one to a place in the list. */
export function movingRule(
  rules: readonly MerchantRule[],
  moved: MerchantRule,
  place: number,
): MerchantRule[] {
  const list = inOrder(rules).filter(({ id }) => id !== moved.id);
  list.splice(place, 0, moved);
  return movedAmong(rules, list);
}
