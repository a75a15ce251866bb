import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Text, VStack } from '../common';

const sparkle = (x: number, y: number, r: number) =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;

export function PlusHero({ title, message }: { title: string; message: string }) {
  const { colors, hues } = useTheme();
  return (
    <VStack gap={4} align="center" style={styles.hero}>
      <Svg aria-hidden width={148} height={64} fill="none" strokeWidth={9}>
        <Circle cx={58} cy={32} r={24} stroke={colors.accent} />
        <Circle cx={90} cy={32} r={24} stroke={hues.pink.solid} />
        <Path d="M58 8a24 24 0 0 1 24 24" stroke={colors.accent} />
        <Path
          d={sparkle(132, 13, 11) + sparkle(141, 33, 5) + sparkle(16, 46, 7)}
          fill={hues.amber.solid}
        />
      </Svg>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="quiet" align="center">
        {message}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({ hero: { paddingBottom: 4 } });
