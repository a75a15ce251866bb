import { dayAt } from '@/domain/values/day';
import {
  frameOn,
  WIDGET_SIZES,
  type WidgetFace,
  type WidgetFrame,
  type WidgetSnapshot,
} from '@/domain/widgets/snapshot';

function box(className: string, ...children: (Node | string)[]) {
  const element = Object.assign(document.createElement('span'), { className });
  element.append(...children);
  return element;
}

const bar = (value?: number) =>
  value === undefined ? '' : Object.assign(document.createElement('progress'), { value });

const ends = (className: string, start: string, end: string) =>
  box(`ends ${className}`, box('start', start), box('strong', end));

function partsOf({ content }: WidgetFace) {
  if ('hint' in content) return [box('message', box('strong', content.title), content.hint)];
  const spent = box('strong', content.spent);
  spent.style.fontSize = `${content.spentSize}px`;
  return [
    box(
      'summary',
      ends('strong', content.ledger, `🔥 ${content.streak}`),
      box('fine', content.period),
      spent,
      bar(content.used),
      box('strong', content.left),
      box('fine', content.budget),
    ),
    box(
      'categories',
      ...content.categories.map((each) =>
        box('', ends('', each.name, each.spent), bar(each.share)),
      ),
    ),
  ];
}

/** Draws the three widgets as a phone does: from the last snapshot and the date, without the app. */
export function startHomeScreen(screen: HTMLElement, open: (route: string) => void) {
  let snapshot: WidgetSnapshot | undefined;
  let drawn: WidgetFrame | undefined;

  function draw() {
    const frame = snapshot && frameOn(snapshot, dayAt(Date.now()));
    if (!frame || frame === drawn) return;
    drawn = frame;
    screen.replaceChildren(
      ...WIDGET_SIZES.map((size) => {
        const widget = Object.assign(document.createElement('button'), {
          className: `widget ${size}`,
          onclick: () => open(frame[size].route),
        });
        widget.style.background = frame[size].fill;
        widget.append(...partsOf(frame[size]));
        return widget;
      }),
    );
  }

  setInterval(draw, 1000);
  return (next: WidgetSnapshot) => {
    snapshot = next;
    draw();
  };
}
