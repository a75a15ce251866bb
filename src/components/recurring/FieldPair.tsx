import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/src/hooks/common/useLargeText';

/** Two fields side by side, or one above the other on a narrow phone or with large text. */
export const FieldPair = ({ children }: { children: ReactNode }) =>
  useLargeText() ? (
    children
  ) : (
    <View style={styles.row}>
      {Children.map(children, (field) => field && <View style={styles.field}>{field}</View>)}
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexBasis: 150 },
});
