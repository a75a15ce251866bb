import { useColorScheme } from 'react-native';
import { NEW_STANDING } from '@/domain/account/collections';
import { themeInUse } from '@/domain/plus/themes';
import { NAMED_THEMES, type Theme } from '@/src/constants/theme';
import { usePlusIn } from '../plus/usePlus';
import { useSessionRecord } from '../session/useSessionRecord';

export function useChosenTheme(): Theme {
  const standing = useSessionRecord('standing') ?? NEW_STANDING;
  const modes = NAMED_THEMES[themeInUse(standing.theme, usePlusIn(standing))];
  return useColorScheme() === 'dark' ? modes.dark : modes.light;
}
