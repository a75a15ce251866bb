import { useState } from 'react';
import { setThemeCall } from '@/domain/plus/calls';
import { themeInUse, type ThemeName } from '@/domain/plus/themes';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useStanding } from '../session/useProfile';
import { useHasPlus, useUpgrade } from './usePlus';

export const useThemeName = (): ThemeName => themeInUse(useStanding().theme, useHasPlus());

export function useThemeChoice() {
  const [call, plus, upgrade] = [useCaller(), useHasPlus(), useUpgrade()];
  const current = useThemeName();
  const [asked, setAsked] = useState<ThemeName>();
  const { run, pending, refusal } = useAction(
    (theme: ThemeName) => {
      setAsked(theme);
      return call(setThemeCall, { theme });
    },
    { onRefused: upgrade.offerIfNeeded },
  );
  const isLocked = (theme: ThemeName) => !plus && theme !== 'default';

  return {
    current,
    saving: pending ? asked : undefined,
    refusal,
    isLocked,
    choose(theme: ThemeName) {
      if (isLocked(theme)) upgrade.offer('themes');
      else if (theme !== current) run(theme);
    },
  };
}
