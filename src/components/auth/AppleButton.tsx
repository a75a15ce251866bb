import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { APPLE_BUTTON } from '@/src/constants/appleButton';
import { CONFINED_SCALE, RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Icon, Text, Touchable } from '../common';

export function AppleButton({ busy, onPress }: { busy: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const { fill, ink } = APPLE_BUTTON[useTheme().dark ? 'dark' : 'light'];
  return (
    <Touchable
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name="logo-apple" tint={ink} />}
      <Text weight="semibold" maxFontSizeMultiplier={CONFINED_SCALE} style={{ color: ink }}>
        {t('signIn.withApple')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.control,
  },
});
