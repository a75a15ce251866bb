import { Platform } from 'react-native';
import { Text, type TextProps } from './Text';

// iOS shrinks text until it fits its box. A fixed line height never fits a box that rounding has
// made a hair shorter, and the text ends up at 4 points.
const OWN_LINE_HEIGHT = Platform.select({ ios: { lineHeight: undefined } });

/** One line that shrinks to its width. */
export const FittedText = ({ style, ...props }: TextProps) => (
  <Text {...props} numberOfLines={1} adjustsFontSizeToFit style={[style, OWN_LINE_HEIGHT]} />
);
