import { t } from 'i18next';
import { usedFraction, type LimitStanding } from '@/domain/budgets/standing';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Amount } from '@/domain/values/money';
import type { DayOutlook, outlook } from '@/domain/widgets/outlook';
import {
  frameOf,
  messageFace,
  type WidgetFace,
  type WidgetSize,
  type WidgetSnapshot,
} from '@/domain/widgets/snapshot';
import type { Format } from '@/src/utils/format';

interface SnapshotOptions {
  ledger: Ledger;
  name: string;
  fill: string;
  format: Format;
  masked: boolean;
  plus: boolean;
}

/** `fits` is how many characters of the amount spent have room at its full size. */
const ROOM = {
  small: { categories: 0, spentSize: 26, fits: 8 },
  medium: { categories: 4, spentSize: 26, fits: 8 },
  large: { categories: 5, spentSize: 34, fits: 12 },
};

/** Every amount and proportion passes through here, so masking leaves none in the snapshot. */
const wording = ({ ledger, format, masked }: SnapshotOptions) => ({
  money: (amount: Amount, trim = false) =>
    masked ? t('widgets.face.masked') : format.money(amount, ledger.currency, { trim }),
  bar: (key: 'used' | 'share', fraction: number) =>
    masked ? {} : { [key]: Math.min(1, Math.max(0, fraction)) },
});

function budgetLines(total: LimitStanding | null, options: SnapshotOptions) {
  if (!total) return { left: t('widgets.face.noBudget'), budget: t('widgets.face.tapToAdd') };
  const { money, bar } = wording(options);
  const state = total.left < 0 ? 'over' : 'left';
  return {
    left: t(`widgets.face.${options.masked ? 'remaining' : state}`, {
      amount: money(Math.abs(total.left)),
    }),
    budget: t('widgets.face.budget', { amount: money(total.limit, true) }),
    ...bar('used', usedFraction(total)),
  };
}

function figuresFace(day: DayOutlook, size: WidgetSize, options: SnapshotOptions): WidgetFace {
  const { ledger, name, fill, format } = options;
  const { money, bar } = wording(options);
  const room = ROOM[size];
  const spent = money(day.spent);
  const streak = t('widgets.face.streak', { count: day.streak });
  const period =
    ledger.monthStartDay === 1
      ? t('widgets.face.spentIn', { month: format.day(day.range.first, 'month') })
      : t('widgets.face.spentDuring', { range: format.range(day.range) });
  const lines = budgetLines(day.total, options);

  const top = day.categories
    .filter((each) => each.spent > 0)
    .sort((a, b) => b.spent - a.spent)
    .slice(0, room.categories);
  const categories = top.map((each) => ({
    name: each.category.name,
    spent: money(each.spent),
    ...bar('share', each.spent / (top[0] ?? each).spent),
  }));

  return {
    fill,
    route: `entry?ledger=${ledger.id}`,
    spoken: [name, `${period} ${spent}`, lines.left, lines.budget, streak]
      .concat(categories.map((each) => `${each.name} ${each.spent}`))
      .join(', '),
    content: {
      ledger: name,
      streak: size === 'large' ? streak : String(day.streak),
      period,
      spent,
      spentSize: Math.floor(room.spentSize * Math.min(1, room.fits / spent.length)),
      ...lines,
      categories,
    },
  };
}

export function buildSnapshot(
  { now, later, staleFrom }: ReturnType<typeof outlook>,
  options: SnapshotOptions,
): WidgetSnapshot {
  const locked = messageFace(
    options.fill,
    t('plus.name'),
    t('widgets.face.lockedHint'),
    'upgrade?feature=widgets',
  );
  const stale = messageFace(options.fill, t('common.appName'), t('widgets.face.staleHint'));
  const frameFor = (day: DayOutlook) =>
    frameOf(day.day, (size) =>
      options.plus || size === 'small' ? figuresFace(day, size, options) : locked,
    );
  return [frameFor(now), ...later.map(frameFor), frameOf(staleFrom, () => stale)];
}
