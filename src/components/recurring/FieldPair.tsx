import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Two fields side by side, or one above the other on a narrow phone. */
export const FieldPair = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>
    {Children.map(children, (field) => field && <View style={styles.field}>{field}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexBasis: 150 },
});
