import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/domain/ledger/category';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  hue = 'blue',
  size = 40,
}: {
  icon: IconName;
  hue?: Hue;
  size?: number;
}) {
  const { soft, solid } = useTheme().hues[hue];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: soft },
      ]}
    >
      <Icon name={icon} size={size / 2} tint={solid} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
