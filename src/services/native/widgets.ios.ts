import { startOfDay } from 'date-fns/startOfDay';
import { createURL } from 'expo-linking';
import { createWidget } from 'expo-widgets';
import { toLocalDate } from '@/domain/values/day';
import { IOS_WIDGET } from '@/domain/widgets/snapshot';
import { LIGHT } from '@/src/constants/colors';
import { widgetsShownBy } from '../widgets';
import { IosWidget } from './IosWidget';

const widget = createWidget(IOS_WIDGET, IosWidget);

/** WidgetKit moves to each entry of the timeline by itself when its date comes. */
export const widgets = widgetsShownBy(async (snapshot) =>
  widget.updateTimeline(
    snapshot.map((frame) => ({
      date: startOfDay(toLocalDate(frame.from)),
      props: { frame, origin: createURL(''), ink: LIGHT.onFill },
    })),
  ),
);
