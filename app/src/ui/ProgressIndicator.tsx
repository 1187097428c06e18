import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, Row } from './layout';
import { PercentageBar } from './PercentageBar';
import { Text } from './Text';
import { SPACING } from './theme';

/** `fraction` is from 0 to 1. */
export function ProgressIndicator({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const { t } = useTranslation('common');
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Row>
        <Text variant="bodyStrong" style={layout.fill}>
          {label}
        </Text>
        <Text variant="digitsSmall" color="primary" isTabular>
          {t('percent', { percent })}
        </Text>
      </Row>
      <PercentageBar percentage={percent} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
