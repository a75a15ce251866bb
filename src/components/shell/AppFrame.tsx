import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MAX_WIDTH } from '@/src/constants/theme';
import { useChosenTheme } from '@/src/hooks/common/useChosenTheme';
import { FormatContext } from '@/src/hooks/common/useFormat';
import { LargeTextContext, useDeviceHasLargeText } from '@/src/hooks/common/useLargeText';
import { ThemeContext } from '@/src/hooks/common/useTheme';
import { TodayContext, useDeviceDay } from '@/src/hooks/common/useToday';
import '@/src/locales';
import { createFormat } from '@/src/utils/format';

function Themed({ children }: { children: ReactNode }) {
  const theme = useChosenTheme();
  const { page, card, border, text, accent } = theme.colors;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.dark,
      colors: { ...DefaultTheme.colors, background: page, card, border, text, primary: accent },
    }),
    [theme.dark, page, card, border, text, accent],
  );
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: page }]}>
          <View style={[styles.fill, styles.column]}>{children}</View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ThemeContext>
  );
}

/** What every screen needs, whether or not anyone is signed in. */
export function AppFrame({ children }: { children: ReactNode }) {
  const [queries] = useState(() => new QueryClient());
  const [{ languageTag }] = useLocales();
  const format = useMemo(() => createFormat(languageTag), [languageTag]);
  return (
    <QueryClientProvider client={queries}>
      <FormatContext value={format}>
        <TodayContext value={useDeviceDay()}>
          <KeyboardProvider>
            <LargeTextContext value={useDeviceHasLargeText()}>
              <Themed>{children}</Themed>
            </LargeTextContext>
          </KeyboardProvider>
        </TodayContext>
      </FormatContext>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
});
