import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from '@/src/constants/theme';

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

/** Gives a hook for styles that depend on the theme. Each theme's are made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
) {
  const made = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = made.get(theme) ?? StyleSheet.create(describe(theme));
    made.set(theme, styles);
    return styles;
  };
}
