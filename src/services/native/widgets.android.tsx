import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { dayAt } from '@/domain/values/day';
import {
  ANDROID_WIDGETS,
  frameOn,
  snapshotSchema,
  WIDGET_SIZES,
  type WidgetSize,
  type WidgetSnapshot,
} from '@/domain/widgets/snapshot';
import { signedOutSnapshot, widgetsShownBy } from '../widgets';
import { AndroidWidget } from './AndroidWidget';

const SNAPSHOT = 'widgetSnapshot';

const drawToday = (snapshot: WidgetSnapshot, size: WidgetSize, width: number) => (
  <AndroidWidget face={frameOn(snapshot, dayAt(Date.now()))[size]} size={size} width={width} />
);

async function storedSnapshot() {
  const stored: unknown = JSON.parse((await AsyncStorage.getItem(SNAPSHOT)) ?? 'null');
  return snapshotSchema.safeParse(stored).data ?? signedOutSnapshot();
}

// Android runs this every half hour with no screen open, so it is registered as the bundle loads.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  const size = WIDGET_SIZES.find((each) => ANDROID_WIDGETS[each] === widgetInfo.widgetName);
  if (size) renderWidget(drawToday(await storedSnapshot(), size, widgetInfo.width));
});

export const widgets = widgetsShownBy(async (snapshot) => {
  await AsyncStorage.setItem(SNAPSHOT, JSON.stringify(snapshot));
  await Promise.all(
    WIDGET_SIZES.map((size) =>
      requestWidgetUpdate({
        widgetName: ANDROID_WIDGETS[size],
        renderWidget: ({ width }) => drawToday(snapshot, size, width),
      }),
    ),
  );
});
