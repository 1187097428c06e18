import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, Row } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';

export function SectionHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Row style={styles.heading}>
      <Text role="heading" variant="label" color="textMuted" style={layout.fill}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.xs } });
