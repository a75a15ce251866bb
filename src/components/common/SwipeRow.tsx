import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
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

export function SwipeRow({ id, actions, children }: SwipeRowProps) {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const swiped = swipedId === id;
  const shownId = useRef(id);
  // Swipeable rebuilds its gestures whenever one of its callbacks changes.
  const onDrag = useCallback(() => setSwipedId(shownId.current), []);
  const onClose = useCallback(() => setSwipedId(null), []);

  useLayoutEffect(() => {
    shownId.current = id;
    if (swipedId === null || swiped) return;
    row.current?.reset();
    onClose();
  }, [id, swipedId, swiped, onClose]);

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {swiped &&
        actions.map(({ label, icon, destructive, onPress }) => (
          <Touchable
            key={label}
            style={[styles.action, destructive && styles.destructive]}
            onPress={() => {
              row.current?.close();
              onPress();
            }}
          >
            <Icon name={icon} size={18} color="onAccent" />
            <Text variant="caption" weight="semibold" color="onAccent">
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onDrag}
      onSwipeableClose={onClose}
      childrenContainerStyle={styles.face}
    >
      {children((onPress) => () => !swiped && onPress())}
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: 2, backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.danger },
}));
