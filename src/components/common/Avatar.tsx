import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/domain/ledger/category';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Text } from './Text';

/** A person's initial. It is decoration, so put the name beside it. */
export function Avatar({ name, hue, size = 32 }: { name: string; hue: Hue; size?: number }) {
  const { soft, ink } = useTheme().hues[hue];
  const [initial = '?'] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: soft }]}>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color: ink, fontSize: Math.max(11, size * 0.42), lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
