import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '@/src/constants/theme';

export const useChosenTheme = (): Theme => THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
