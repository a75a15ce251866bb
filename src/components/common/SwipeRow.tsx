import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  type SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CONFINED_SCALE } from '@/src/constants/theme';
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

interface Content extends Pick<SwipeRowProps, 'actions'> {
  face: ReactNode;
  swiped: boolean;
}

/** Swipeable costs more to draw than a row does, so new content goes past it and not through it. */
const ContentContext = createContext<Content>({ face: null, actions: [], swiped: false });

const Face = () => use(ContentContext).face;

function Actions({ close }: Pick<SwipeableMethods, 'close'>) {
  const styles = useStyles();
  const { actions, swiped } = use(ContentContext);
  return (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {swiped &&
        actions.map(({ label, icon, destructive, onPress }) => (
          <Touchable
            key={label}
            style={[styles.action, destructive && styles.destructive]}
            onPress={() => {
              close();
              onPress();
            }}
          >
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
        ))}
    </View>
  );
}

const renderActions: SwipeableProps['renderRightActions'] = (_progress, _drag, { close }) => (
  <Actions close={close} />
);

export function SwipeRow({ id, actions, children }: SwipeRowProps) {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const swiped = swipedId === id;
  const shownId = useRef(id);

  useLayoutEffect(() => {
    shownId.current = id;
    if (swipedId === null || swiped) return;
    row.current?.reset();
    setSwipedId(null);
  }, [id, swipedId, swiped]);

  const enabled = actions.length > 0;
  const swipeable = useMemo(
    () => (
      <Swipeable
        ref={row}
        enabled={enabled}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setSwipedId(shownId.current)}
        onSwipeableClose={() => setSwipedId(null)}
        childrenContainerStyle={styles.face}
      >
        <Face />
      </Swipeable>
    ),
    [enabled, styles],
  );

  const face = children((onPress) => () => !swiped && onPress());
  return <ContentContext value={{ face, actions, swiped }}>{swipeable}</ContentContext>;
}

const useStyles = themedStyles(({ colors }) => ({
  face: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: 2, backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.danger },
}));
