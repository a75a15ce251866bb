import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GUTTER, RADIUS, SHADOW, type Spacing } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';

interface CardProps extends ViewProps {
  tinted?: boolean;
  /** Rounder, for the main card of a screen. */
  feature?: boolean;
  gap?: Spacing;
}

export function Card({ tinted, feature, gap = 12, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.card,
        styles.padded,
        { gap },
        tinted && styles.tinted,
        feature && styles.feature,
        style,
      ]}
    />
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

/** A card of rows with a line between each. `inset` starts the line where the rows' text does. */
export function ListCard({ children, inset = GUTTER }: { children: ReactNode; inset?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset={inset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSliceProps {
  first: boolean;
  last: boolean;
  inset?: number;
  children: ReactNode;
}

/** One row of a ListCard, for a list too long to draw whole. */
export function CardSlice({ first, last, inset = GUTTER, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.slice, styles.clipped, first && styles.firstSlice, last && styles.lastSlice]}
    >
      {!first && <Divider inset={inset} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.hairline,
  },
  padded: { padding: GUTTER },
  clipped: { overflow: 'hidden' },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tintBorder },
  feature: { borderRadius: RADIUS.feature },
  divider: { height: 1, backgroundColor: colors.border },
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
