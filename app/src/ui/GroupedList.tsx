import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { CardCell } from './CardCell';
import { useContentStyle } from './Screen';
import { SectionHeading } from './SectionHeading';
import { SPACING } from './theme';

export interface ListSection<Item> {
  key: string;
  title?: string;
  detail?: string;
  data: Item[];
}

interface GroupedListProps<Item> {
  /** Sections without items are left out. */
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** A virtualized list that draws each section as a card. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  empty,
}: GroupedListProps<Item>): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={getKey}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      renderSectionHeader={({ section }) =>
        section.title ? (
          <View style={styles.sectionHeading}>
            <SectionHeading title={section.title} detail={section.detail} />
          </View>
        ) : null
      }
      renderItem={({ item, index, section }) => {
        const isLast = index === section.data.length - 1;
        return (
          <CardCell isFirst={index === 0} isLast={isLast} style={isLast && styles.lastCell}>
            {renderItem(item)}
          </CardCell>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  sectionHeading: { marginBottom: SPACING.sm },
  lastCell: { marginBottom: SPACING.md },
});
