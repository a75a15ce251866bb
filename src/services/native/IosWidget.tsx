import {
  HStack,
  Image,
  ProgressView,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';
import type { WidgetFrame } from '@/domain/widgets/snapshot';

interface IosWidgetProps {
  /** Absent in the placeholder that iOS draws while it loads the timeline. */
  frame?: WidgetFrame;
  origin: string;
  ink: string;
}

/**
 * Babel turns this function into text, which the widget extension runs alone. It can use nothing
 * but its arguments and @expo/ui, and a list must be the only child of its stack.
 */
export const IosWidget = (props: IosWidgetProps, environment: WidgetEnvironment) => {
  'widget';
  if (!props.frame) return <Spacer />;

  const family = environment.widgetFamily;
  const large = family === 'systemLarge';
  const face = props.frame[large ? 'large' : family === 'systemMedium' ? 'medium' : 'small'];
  const content = face.content;
  // A tinted home screen draws every shape in the text's colour, so a fill would hide the text.
  const filled = (environment.widgetRenderingMode || 'fullColor') === 'fullColor';

  const words = (
    text: string,
    size: number,
    weight: 'regular' | 'semibold' | 'bold',
    lines?: number,
  ) => (
    <Text modifiers={[font({ size, weight }), foregroundStyle(props.ink), lineLimit(lines || 1)]}>
      {text}
    </Text>
  );
  const bar = (fraction: number | undefined) =>
    fraction !== undefined && (
      <ProgressView value={fraction} modifiers={[progressViewStyle('linear'), tint(props.ink)]} />
    );
  const card = (body: ReactNode) => (
    <ZStack modifiers={[widgetURL(props.origin + face.route)]}>
      {filled && <Rectangle modifiers={[foregroundStyle(face.fill)]} />}
      <VStack modifiers={[padding({ all: 14 })]}>{body}</VStack>
    </ZStack>
  );

  if ('hint' in content) {
    return card(
      <VStack alignment="leading" spacing={4}>
        {words(content.title, 16, 'bold')}
        {words(content.hint, 13, 'regular', 3)}
      </VStack>,
    );
  }

  const summary = (
    <VStack alignment="leading" spacing={2} modifiers={large ? [frame({ height: 130 })] : []}>
      <HStack spacing={3}>
        {words(content.ledger, 13, 'semibold')}
        <Spacer />
        <Image systemName="flame.fill" size={12} color={props.ink} />
        {words(content.streak, 13, 'semibold')}
      </HStack>
      <Spacer minLength={0} />
      {words(content.period, 11, 'regular')}
      {words(content.spent, content.spentSize, 'bold')}
      {bar(content.used)}
      {words(content.left, 13, 'semibold')}
      {words(content.budget, 11, 'regular')}
    </VStack>
  );
  const categories = content.categories.length > 0 && (
    <VStack spacing={8}>
      {content.categories.map((category, index) => (
        <VStack key={index} spacing={3}>
          <HStack>
            {words(category.name, 12, 'regular')}
            <Spacer />
            {words(category.spent, 12, 'semibold')}
          </HStack>
          {bar(category.share)}
        </VStack>
      ))}
    </VStack>
  );

  return card(
    large ? (
      <VStack spacing={12}>
        {summary}
        {categories}
        <Spacer minLength={0} />
      </VStack>
    ) : (
      <HStack alignment="top" spacing={20}>
        {summary}
        {categories}
      </HStack>
    ),
  );
};
