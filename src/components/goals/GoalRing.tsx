import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import type { GoalView } from '@/src/hooks/goals/useGoals';
import { Icon, Ring, storedIcon, Text } from '../common';

export function GoalRing({ view: { goal, fraction }, large }: { view: GoalView; large?: boolean }) {
  const { solid, soft } = useTheme().hues[goal.hue];
  const format = useFormat();
  return (
    <Ring
      size={large ? 148 : 64}
      thickness={large ? 14 : 7}
      arcs={[{ fraction, tint: solid }]}
      track={soft}
    >
      <Icon name={storedIcon(goal.icon)} size={large ? 36 : 14} tint={solid} />
      <Text variant={large ? 'title' : 'caption'} weight="bold" maxFontSizeMultiplier={1.2}>
        {format.percent(fraction)}
      </Text>
    </Ring>
  );
}
