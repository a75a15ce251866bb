import { createURL } from 'expo-linking';
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import type { WidgetFace, WidgetFigures, WidgetSize } from '@/domain/widgets/snapshot';
import { LIGHT } from '@/src/constants/colors';

// The library calls these components as plain functions: they may use no hook, fragment or null.

const INK = LIGHT.onFill as HexColor;
const TRACK = LIGHT.fillTrack as HexColor;
const PADDING = 14;
const COLUMN_GAP = 20;
/** Of a bold digit, as a share of the font size. */
const DIGIT_WIDTH = 0.58;

interface WordsProps {
  text: string;
  size: number;
  weight?: TextWidgetStyle['fontWeight'];
  lines?: number;
}

const Words = ({ text, size, weight, lines = 1 }: WordsProps) => (
  <TextWidget
    text={text}
    maxLines={lines}
    truncate="END"
    allowFontScaling={false}
    style={{ fontSize: size, fontWeight: weight, color: INK }}
  />
);

const Ends = ({ end, ...start }: WordsProps & { end: string }) => (
  <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
    <FlexWidget style={{ width: 0, flex: 1, marginRight: 6 }}>
      <Words {...start} />
    </FlexWidget>
    <Words text={end} size={start.size} weight="600" />
  </FlexWidget>
);

function Bar({ fraction }: { fraction: number }) {
  const percent = Math.round(fraction * 100);
  const shape = { height: 4, borderRadius: 2 };
  return (
    <FlexWidget
      style={{
        ...shape,
        width: 'match_parent',
        flexDirection: 'row',
        marginVertical: 2,
        backgroundColor: TRACK,
      }}
    >
      <FlexWidget style={{ ...shape, width: 0, flex: percent, backgroundColor: INK }} />
      <FlexWidget style={{ width: 0, flex: 100 - percent }} />
    </FlexWidget>
  );
}

interface FiguresProps {
  figures: WidgetFigures;
  large: boolean;
  width: number;
}

/** Each launcher has a grid of its own, and a widget can be resized. */
function spentSizeFor({ figures, large, width }: FiguresProps) {
  const room = large || figures.categories.length === 0 ? width : (width - COLUMN_GAP) / 2;
  const fitting = Math.floor(room / (DIGIT_WIDTH * figures.spent.length));
  return Math.min(figures.spentSize, fitting);
}

function Figures(props: FiguresProps) {
  const { figures, large } = props;
  const column = { width: 0, flex: 1, height: 'match_parent' } as const;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: large ? 'column' : 'row',
      }}
    >
      <FlexWidget style={large ? { width: 'match_parent', height: 130 } : column}>
        <Ends text={figures.ledger} end={`🔥 ${figures.streak}`} size={13} weight="600" />
        <FlexWidget style={{ flex: 1 }} />
        <Words text={figures.period} size={11} />
        <Words text={figures.spent} size={spentSizeFor(props)} weight="bold" />
        {figures.used !== undefined && <Bar fraction={figures.used} />}
        <Words text={figures.left} size={13} weight="600" />
        <Words text={figures.budget} size={11} />
      </FlexWidget>
      {figures.categories.length > 0 && (
        <FlexWidget
          style={
            large ? { width: 'match_parent', marginTop: 16 } : { ...column, marginLeft: COLUMN_GAP }
          }
        >
          {figures.categories.map(({ name, spent, share }, index) => (
            <FlexWidget key={index} style={{ width: 'match_parent', marginBottom: 7 }}>
              <Ends text={name} end={spent} size={12} />
              {share !== undefined && <Bar fraction={share} />}
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  face: WidgetFace;
  size: WidgetSize;
  /** In dp, as the launcher placed it. */
  width: number;
}

export function AndroidWidget({ face, size, width }: AndroidWidgetProps) {
  const { content, fill, route, spoken } = face;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: createURL(route) }}
      accessibilityLabel={spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: PADDING,
        borderRadius: 24,
        backgroundColor: fill as HexColor,
      }}
    >
      {'hint' in content ? (
        <FlexWidget>
          <Words text={content.title} size={16} weight="bold" />
          <Words text={content.hint} size={13} lines={3} />
        </FlexWidget>
      ) : (
        <Figures figures={content} large={size === 'large'} width={width - 2 * PADDING} />
      )}
    </FlexWidget>
  );
}
