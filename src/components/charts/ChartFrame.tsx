import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TYPE } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { Text, WithSkia } from '../common';

const AXIS_WIDTH = 44;
const SLOT_LABEL_WIDTH = 64;
/** Roughly, with a share of the gap between two labels. */
const CHARACTER_WIDTH = 10;
const SHORT_NAME = 5;
/** A drag has to go this far sideways before it stops being a scroll. */
const DRAG_START = 8;
export const LABEL_HEIGHT = TYPE.caption.lineHeight;

interface SlotLabelProps {
  slot: number;
  slots: number;
  top?: number;
  strong: boolean;
  children: string;
}

/** Labels are native text, which has glyphs for every script and currency where Skia has one font. */
export const SlotLabel = ({ slot, slots, top = 0, strong, children }: SlotLabelProps) => (
  <Text
    variant="caption"
    weight={strong ? 'bold' : 'regular'}
    color={strong ? 'text' : 'quiet'}
    align="center"
    numberOfLines={1}
    maxFontSizeMultiplier={1.1}
    style={[styles.slotLabel, { top, left: `${((slot + 0.5) / slots) * 100}%` }]}
  >
    {children}
  </Text>
);

interface PlotRowProps {
  height: number;
  /** The labels of the value axis, each with its distance from the top. */
  axis: readonly { label: string; at: number }[];
  /** A `lazy()` component. */
  plot: ReactNode;
  children?: ReactNode;
}

export const PlotRow = ({ height, axis, plot, children }: PlotRowProps) => (
  <View style={{ height }}>
    <View style={styles.plot}>
      <WithSkia>{plot}</WithSkia>
      {children}
    </View>
    {axis.map(({ label, at }) => (
      <Text
        key={at}
        variant="caption"
        color="quiet"
        maxFontSizeMultiplier={1.1}
        style={[styles.axisLabel, { top: at - LABEL_HEIGHT / 2 }]}
      >
        {label}
      </Text>
    ))}
  </View>
);

interface ChartFrameProps {
  /** Read out with `reading`, which puts the selected slot into words. */
  label: string;
  reading: string;
  /** The name of each slot, such as a month. Only as many as fit are shown. */
  slots: readonly string[];
  selected: number;
  onSelect(slot: number): void;
  /** A LineChart, a BarChart, or several that share the slots. */
  children: ReactNode;
}

/** Picks a slot by a tap, a sideways drag or a screen reader's swipe up and down. */
export function ChartFrame({
  label,
  reading,
  slots,
  selected,
  onSelect,
  children,
}: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const last = slots.length - 1;
  const slotWidth = Math.max(1, width - AXIS_WIDTH) / slots.length;
  const longest = Math.max(1, ...slots.map((name) => name.length));
  const stride = Math.ceil((longest * CHARACTER_WIDTH) / slotWidth);

  // A long name under the last slot would reach past the edge of the card.
  const lastNamed = last - (longest > SHORT_NAME ? Math.floor(stride / 3) : 0);

  function select(wanted: number) {
    const slot = Math.min(last, Math.max(0, wanted));
    if (slot === selected) return;
    haptics.tick();
    onSelect(slot);
  }
  const touch = ({ x }: { x: number }) => select(Math.floor((x - AXIS_WIDTH) / slotWidth));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_START, DRAG_START]).onUpdate(touch),
    Gesture.Tap().runOnJS(true).onStart(touch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={selected}
        aria-valuetext={reading}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          select(actionName === 'increment' ? selected + 1 : selected - 1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.picture}>
          {children}
          <View style={styles.slots}>
            {slots.map(
              (name, slot) =>
                (lastNamed - slot) % stride === 0 && (
                  <SlotLabel key={slot} slot={slot} slots={slots.length} strong={slot === selected}>
                    {name}
                  </SlotLabel>
                ),
            )}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picture: { gap: 4, pointerEvents: 'none' },
  plot: { flex: 1, marginLeft: AXIS_WIDTH },
  slots: { height: LABEL_HEIGHT, marginLeft: AXIS_WIDTH },
  axisLabel: { position: 'absolute' },
  slotLabel: { position: 'absolute', width: SLOT_LABEL_WIDTH, marginLeft: -SLOT_LABEL_WIDTH / 2 },
});
