import { runInNewContext } from 'node:vm';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, Platform } from 'react-native';
import { iosWidgetRuntime } from '@/test/widgets/iosWidgetRuntime';
import { sampleSnapshot } from '@/test/widgets/sampleSnapshot';

// Each library's own JavaScript runs, over a stand-in for its native module.
const mockIos = {};
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  Widget: jest.fn((name, layout) => {
    Object.assign(mockIos, { name, layout });
    return { updateTimeline: (timeline) => Object.assign(mockIos, { timeline }) };
  }),
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
const mockDrawn = {};
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 350 }],
    drawWidgetById: ({ light }, name) => (mockDrawn[name] = light),
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-linking', () => ({ createURL: (route) => `twopurse://${route}` }));

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { widgets } = jest.requireActual('./widgets');

const FEBRUARY = new Date(2027, 1, 1);
const flatten = (node, childrenOf) => [
  node,
  ...childrenOf(node).flatMap((child) => flatten(child, childrenOf)),
];
const androidNodes = (size) => flatten(mockDrawn[`Spending${size}`], (node) => node.children);
const wordsIn = (nodes) => nodes.flatMap(({ props }) => props.text ?? []).join('|');

/** What the system would draw now, given only what the app left with it. */
const draw = Platform.select({
  async ios(size) {
    const { props } = mockIos.timeline.findLast(({ timestamp }) => timestamp <= Date.now());
    const root = runInNewContext(
      `${iosWidgetRuntime()}; __expoWidgetLayout = (${mockIos.layout}); __expoWidgetRender(...inputs)`,
      { inputs: [props, { widgetFamily: `system${size}` }] },
    );
    // As in the extension, a list nested among other children is dropped.
    const nodes = flatten(root, (node) =>
      [node.props.children].flat().filter((child) => child?.type),
    );
    return { words: wordsIn(nodes), link: root.props.modifiers[0].url };
  },
  async android(size, width = 350) {
    const widgetName = `Spending${size}`;
    await registerTask.mock.lastCall[1]()({ widgetName, width, widgetAction: 'WIDGET_UPDATE' });
    return {
      words: wordsIn(androidNodes(size)),
      link: mockDrawn[widgetName].props.clickActionData.uri,
    };
  },
});

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 59) }));

it.each(['Small', 'Medium', 'Large'])(
  'turns the month on the %s widget by itself',
  async (size) => {
    await widgets.show(sampleSnapshot());
    const { words, link } = await draw(size);
    expect(words).toMatch(/^Personal.*12.*January\|\$480\.00\|\$20\.00 left/);
    expect(words.includes('Groceries|$350.00|Dining|$130.00')).toBe(size !== 'Small');
    expect(link).toBe('twopurse://entry?ledger=personal');

    jest.setSystemTime(FEBRUARY);
    expect((await draw(size)).words).toMatch(/February\|\$0\.00\|\$500\.00 left\|Budget \$500$/);
  },
);

if (Platform.OS === 'android') {
  it.each([
    ['Small', 170, 26],
    ['Small', 124, 23],
    ['Medium', 248, 24],
    ['Large', 248, 34],
  ])('fits the amount into a %s widget that is %s wide', async (size, width, fontSize) => {
    await widgets.show(sampleSnapshot());
    await draw(size, width);
    const spent = androidNodes(size).find(({ props }) => props.text === '$480.00');
    expect(spent.props.fontSize).toBe(fontSize);
  });
}

it('masks amounts, and offers Plus in place of a larger size', async () => {
  await widgets.show(sampleSnapshot({ masked: true, plus: false }));
  expect(JSON.stringify([mockIos.timeline, mockDrawn])).not.toContain('$');
  expect((await draw('Small')).words).toContain('|•••|');
  expect(await draw('Large')).toEqual({
    words: expect.stringContaining('This size comes with Plus'),
    link: 'twopurse://upgrade?feature=widgets',
  });
});

it('keeps nothing of the account once cleared', async () => {
  await widgets.show(sampleSnapshot());
  await widgets.clear();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([mockIos.timeline, mockDrawn, stored])).not.toMatch(/personal|\$/i);
  expect((await draw('Small')).words).toBe('Twopurse|Sign in to see your month.');
});
