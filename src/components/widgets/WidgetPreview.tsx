import { StyleSheet, View } from 'react-native';
import type { WidgetFace, WidgetFigures, WidgetSize } from '@/domain/widgets/snapshot';
import { RADIUS, SHADOW, type Weight } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/common/useTheme';
import { HStack, Icon, ProgressBar, Text, VStack } from '../common';

interface WordsProps {
  text: string;
  size: number;
  weight?: Weight;
  grow?: boolean;
}

const Words = ({ text, size, ...props }: WordsProps) => (
  <Text
    {...props}
    color="onFill"
    numberOfLines={1}
    allowFontScaling={false}
    style={{ fontSize: size, lineHeight: size * 1.25 }}
  >
    {text}
  </Text>
);

function Bar({ fraction }: { fraction?: number }) {
  const { colors } = useTheme();
  if (fraction === undefined) return null;
  return (
    <View style={styles.bar}>
      <ProgressBar fraction={fraction} height={4} tint={colors.onFill} track={colors.fillTrack} />
    </View>
  );
}

const Summary = ({ figures, large }: { figures: WidgetFigures; large: boolean }) => (
  <VStack grow={!large} style={large && styles.tallSummary}>
    <HStack gap={2}>
      <Words text={figures.ledger} size={13} weight="semibold" grow />
      <Icon name="flame" size={13} color="onFill" />
      <Words text={figures.streak} size={13} weight="semibold" />
    </HStack>
    <VStack grow justify="flex-end">
      <Words text={figures.period} size={11} />
      <Words text={figures.spent} size={figures.spentSize} weight="bold" />
      <Bar fraction={figures.used} />
      <Words text={figures.left} size={13} weight="semibold" />
      <Words text={figures.budget} size={11} />
    </VStack>
  </VStack>
);

/** A widget's figures as the home screen shows them. */
export function WidgetPreview({ face, size }: { face: WidgetFace; size: WidgetSize }) {
  const { content, fill, spoken } = face;
  if ('hint' in content) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      testID={`${size}-preview`}
      style={[styles.card, styles[size], { backgroundColor: fill }]}
    >
      <Summary figures={content} large={size === 'large'} />
      {content.categories.length > 0 && (
        <VStack grow gap={8}>
          {content.categories.map(({ name, spent, share }, index) => (
            <View key={index}>
              <HStack>
                <Words text={name} size={12} grow />
                <Words text={spent} size={12} weight="semibold" />
              </HStack>
              <Bar fraction={share} />
            </View>
          ))}
        </VStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 364,
    gap: 20,
    padding: 14,
    borderRadius: RADIUS.feature,
    boxShadow: SHADOW.low,
  },
  small: { width: 158, height: 158 },
  medium: { height: 158, flexDirection: 'row' },
  large: { height: 354 },
  tallSummary: { height: 130 },
  bar: { paddingVertical: 4 },
});
