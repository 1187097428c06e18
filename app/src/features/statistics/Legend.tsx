import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Column, layout } from '../../ui/layout';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';

/** Explains each abbreviation. A heading that is written out in full is left out. */
export function Legend({
  entries,
}: {
  entries: { heading: string; description: string }[];
}): ReactNode {
  const { t } = useReportTranslator();
  const hasLargeText = useHasLargeText();
  return (
    <Column>
      <SectionHeading title={t('table.legend')} />
      <View style={styles.entries}>
        {entries
          .filter((entry) => entry.heading !== entry.description)
          .map(({ heading, description }) => (
            <View key={description} style={[styles.entry, hasLargeText && styles.wideEntry]}>
              <Text
                variant="captionStrong"
                style={hasLargeText ? styles.wideHeading : styles.heading}
              >
                {heading}
              </Text>
              <Text variant="caption" color="textMuted" style={layout.fill}>
                {description}
              </Text>
            </View>
          ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  entry: { width: '50%', flexDirection: 'row', gap: SPACING.xs, paddingRight: SPACING.sm },
  wideEntry: { width: '100%' },
  heading: { minWidth: 36 },
  wideHeading: { minWidth: 68 },
});
