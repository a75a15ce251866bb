import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { themeNameSchema } from '@/domain/plus/themes';
import { NAMED_THEMES } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { ThemeContext, useTheme } from '@/src/hooks/common/useTheme';
import { useThemeChoice } from '@/src/hooks/plus/useThemeChoice';
import { Header, HStack, Icon, RefusalNotice, Screen, Text } from '../common';
import { ChoiceCard, ChoiceMark } from './ChoiceCard';
import { ThemeSwatch } from './ThemeSwatch';

export function ThemeScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus.themes' });
  const [{ dark, colors }, largeText] = [useTheme(), useLargeText()];
  const { current, saving, refusal, isLocked, choose } = useThemeChoice();

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={refusal && <RefusalNotice refusal={refusal} />}
    >
      <Text variant="secondary" color="quiet" align="center">
        {t('hint')}
      </Text>
      <View role="radiogroup" aria-label={t('title')} style={styles.grid}>
        {themeNameSchema.options.map((theme) => {
          const [name, locked] = [t(`names.${theme}`), isLocked(theme)];
          return (
            <ChoiceCard
              key={theme}
              aria-label={locked ? t('locked', { name }) : name}
              chosen={theme === current}
              onPress={() => choose(theme)}
              style={[styles.choice, (largeText || theme === 'default') && styles.wide]}
            >
              <ThemeContext value={NAMED_THEMES[theme][dark ? 'dark' : 'light']}>
                <ThemeSwatch />
              </ThemeContext>
              <HStack style={styles.caption}>
                <Text weight="semibold" grow>
                  {name}
                </Text>
                {theme === saving && <ActivityIndicator aria-hidden color={colors.accent} />}
                {locked && <Icon name="lock-closed" size={16} color="quiet" />}
                {!locked && theme !== saving && <ChoiceMark chosen={theme === current} />}
              </HStack>
            </ChoiceCard>
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  choice: { flexGrow: 1, flexBasis: '40%', padding: 4 },
  wide: { flexBasis: '100%' },
  caption: { minHeight: 40, paddingHorizontal: 10 },
});
