import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING, useTheme } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

/** A card of a few rows with dividers between them. A long list uses `GroupedList`. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rowCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderWidth: 1, borderRadius: RADII.card },
  rowCard: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1 },
});
