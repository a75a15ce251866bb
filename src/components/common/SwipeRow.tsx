import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { CONFINED_SCALE } from '@/src/constants/theme';
import { useSwipe } from '@/src/hooks/common/useSwipe';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 72;

export interface SwipeAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress(): void;
}

interface SwipeRowProps {
  /** What the row shows. It closes when that changes. */
  id: string;
  /** Shortcuts only: each must also be reachable by tapping the row. */
  actions: readonly SwipeAction[];
  /** Wrap the row's press in `unlessSwiped`, since the end of a drag also counts as one. */
  children(unlessSwiped: (onPress: () => void) => () => void): ReactNode;
}

function ActionButton({ label, icon, destructive, onPress }: SwipeAction) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.action, destructive && styles.destructive]} onPress={onPress}>
      <Icon name={icon} size={18} color="onAccent" />
      <Text
        variant="caption"
        weight="semibold"
        color="onAccent"
        maxFontSizeMultiplier={CONFINED_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Gesture Handler's own Swipeable costs more to draw and measure than the row that it holds. */
export function SwipeRow({ id, actions, children }: SwipeRowProps) {
  const styles = useStyles();
  const { swiped, pan, slide, close } = useSwipe(id, actions.length * ACTION_WIDTH);
  return (
    <View>
      {swiped && (
        <View style={[StyleSheet.absoluteFill, styles.actions]}>
          {actions.map((action) => (
            <ActionButton
              key={action.label}
              {...action}
              onPress={() => {
                close();
                action.onPress();
              }}
            />
          ))}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.face, slide]}>
          {children((onPress) => () => !swiped && onPress())}
          {swiped && (
            <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: { backgroundColor: colors.card },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center', gap: 2, backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.danger },
}));
