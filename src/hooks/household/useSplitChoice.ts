import { useEffect, useState } from 'react';
import { EQUAL_SPLIT, splitFor, type Split } from '@/domain/household/split';
import type { Couple } from './useCouple';

type SplitChoice = 'equal' | 'custom' | 'income';

const choiceOf = ({ mode }: Split): SplitChoice =>
  mode === 'percent' || mode === 'exact' ? 'custom' : mode;

/** The three-way choice of one entry's split. */
export function useSplitChoice(couple: Couple, split: Split, onChange: (split: Split) => void) {
  const { setting, defaultSplit, household } = couple;
  const [picked, setPicked] = useState<SplitChoice | null>(null);
  const [customizing, setCustomizing] = useState(false);
  const custom = [split, defaultSplit].find((each) => choiceOf(each) === 'custom');
  const hasRatio = household.incomeShareA !== null;
  const byIncome = splitFor({ ...setting, mode: 'income' }, household.incomeShareA);

  // Only a tap on Income lets a ratio that arrives later in: a stored entry's share is frozen.
  useEffect(() => {
    if (picked === 'income' && hasRatio && split.mode === 'equal') onChange(byIncome);
  });

  return {
    custom,
    value: choiceOf(split),
    /** Income is wanted, and equal stands in for it. */
    fellBack: !hasRatio && split.mode === 'equal' && (picked ?? setting.mode) === 'income',
    customizing,
    stopCustomizing: () => setCustomizing(false),
    choose(choice: SplitChoice) {
      setPicked(choice);
      if (choice === 'equal') onChange(EQUAL_SPLIT);
      else if (choice === 'income') onChange(byIncome);
      else if (custom && custom !== split) onChange(custom);
      else setCustomizing(true);
    },
  };
}
