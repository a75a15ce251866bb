import { StyleSheet } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  large?: boolean;
}

export function Badge({ label, icon, tone = 'neutral', large }: BadgeProps) {
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];
  return (
    <HStack
      gap={4}
      style={[styles.badge, large && styles.large, { backgroundColor: colors[fill] }]}
    >
      {icon && <Icon name={icon} size={large ? 16 : 12} color={ink} />}
      <Text
        variant={large ? 'secondary' : 'caption'}
        weight="semibold"
        color={ink}
        numberOfLines={1}
      >
        {label}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.round },
  large: { paddingHorizontal: 12, paddingVertical: 6 },
});
