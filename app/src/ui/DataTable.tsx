import type { Highlight } from '@hockey/core/statistics/computeHighlights';
import type { TableSort } from '@hockey/core/statistics/playerTable';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { layout } from './layout';
import { useContentStyle } from './Screen';
import { Text } from './Text';
import { CONTENT_COLUMN, GRID_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TONES, useTheme } from './theme';
import { Touchable } from './Touchable';

const NAME_COLUMN_WIDTH = 128;
const MIN_COLUMN_WIDTH = 38;
const MAX_COLUMN_WIDTH = 104;
const CHARACTER_WIDTH = 9;
const COLUMN_PADDING = 16;

const HIGHLIGHT_TONES = { best: TONES.positiveTint, worst: TONES.negativeTint };

interface DataTableColumn {
  id: string;
  heading: string;
  description: string;
}

interface DataTableCell {
  text: string;
  highlight: Highlight | null;
}

interface DataTableRow {
  id: string;
  number: number | null;
  name: string;
  /** Says what pressing the row opens. */
  accessibilityLabel: string;
  cells: DataTableCell[];
}

interface DataTableProps {
  nameHeading: string;
  columns: DataTableColumn[];
  rows: DataTableRow[];
  sort: TableSort;
  onSortChange: (sort: TableSort) => void;
  onRowPress: (rowId: string) => void;
  /** Scrolls away above the table. */
  header: ReactNode;
  footer: ReactNode;
}

/** A table that fills the screen. Its heading row and name column stay fixed while it scrolls. */
export function DataTable({
  nameHeading,
  columns,
  rows,
  sort,
  onSortChange,
  onRowPress,
  header,
  footer,
}: DataTableProps): ReactNode {
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [scrollX] = useState(() => new Animated.Value(0));
  const scale = Math.min(Math.max(fontScale, 1), GRID_FONT_SCALE);
  const nameWidth = NAME_COLUMN_WIDTH * scale;
  const widths = computeColumnWidths(columns, rows, scale, windowWidth - nameWidth);
  const rowStyle = [styles.row, { borderColor: colors.border }];
  const nameColumnStyle = [styles.nameColumn, { width: nameWidth, borderColor: colors.border }];

  return (
    <ScrollView stickyHeaderIndices={[1]}>
      <View style={styles.header}>{header}</View>
      <View style={{ backgroundColor: colors.surface }}>
        <View style={[rowStyle, styles.headingRow]}>
          <View style={[nameColumnStyle, styles.nameCell]}>
            <Text variant="smallStrong" color="textMuted" maxFontSizeMultiplier={GRID_FONT_SCALE}>
              {nameHeading}
            </Text>
          </View>
          <View style={styles.headingViewport}>
            <Animated.View
              style={[
                styles.headings,
                { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
              ]}
            >
              {columns.map((column, index) => (
                <HeadingCell
                  key={column.id}
                  column={column}
                  width={widths[index]}
                  sort={sort}
                  onSortChange={onSortChange}
                />
              ))}
            </Animated.View>
          </View>
        </View>
      </View>
      <View style={[styles.body, { backgroundColor: colors.surface }]}>
        <View style={nameColumnStyle}>
          {rows.map((row) => (
            <Touchable
              key={row.id}
              role="button"
              aria-label={row.accessibilityLabel}
              onPress={() => onRowPress(row.id)}
              style={[rowStyle, styles.nameCell]}
            >
              <Text
                variant="digitsSmall"
                color="textMuted"
                maxFontSizeMultiplier={GRID_FONT_SCALE}
                style={styles.number}
              >
                {row.number ?? '–'}
              </Text>
              <Text
                variant="bodyStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={GRID_FONT_SCALE}
                style={[layout.fill, styles.cellText]}
              >
                {row.name}
              </Text>
            </Touchable>
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          bounces={false}
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: true,
          })}
        >
          <View>
            {rows.map((row) => (
              // Screen readers and keyboards open the row through its name, and read each cell alone.
              <Pressable
                key={row.id}
                accessible={false}
                tabIndex={-1}
                onPress={() => onRowPress(row.id)}
                style={({ pressed }) => [
                  rowStyle,
                  pressed && { backgroundColor: colors.surfaceRaised },
                ]}
              >
                {columns.map((column, index) => (
                  <ValueCell
                    key={column.id}
                    label={`${row.name}, ${column.description}`}
                    cell={row.cells[index]}
                    width={widths[index]}
                    isSorted={column.id === sort.columnId}
                  />
                ))}
              </Pressable>
            ))}
          </View>
        </Animated.ScrollView>
      </View>
      <View style={[contentStyle, styles.footer]}>{footer}</View>
    </ScrollView>
  );
}

interface ValueCellProps {
  label: string;
  cell: DataTableCell | undefined;
  width: number | undefined;
  isSorted: boolean;
}

function ValueCell({ label, cell, width, isSorted }: ValueCellProps): ReactNode {
  const { colors } = useTheme();
  const tone = cell?.highlight && HIGHLIGHT_TONES[cell.highlight];
  const text = (
    <Text
      aria-label={`${label}: ${cell?.text}`}
      variant={isSorted || tone ? 'bodyStrong' : 'body'}
      color={tone?.foreground}
      align="center"
      isTabular
      maxFontSizeMultiplier={GRID_FONT_SCALE}
      style={[styles.cellText, !tone && { width }, cell?.highlight === 'worst' && styles.worstText]}
    >
      {cell?.text}
    </Text>
  );
  if (!tone) return text;
  return (
    <View style={[layout.center, { width }]}>
      <View style={[styles.highlight, { backgroundColor: colors[tone.background] }]}>{text}</View>
    </View>
  );
}

interface HeadingCellProps extends Pick<DataTableProps, 'sort' | 'onSortChange'> {
  column: DataTableColumn;
  width: number | undefined;
}

function HeadingCell({ column, width, sort, onSortChange }: HeadingCellProps): ReactNode {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const isSorted = column.id === sort.columnId;
  const Arrow = sort.direction === 'descending' ? ArrowDown : ArrowUp;
  const nextDirection = isSorted && sort.direction === 'descending' ? 'ascending' : 'descending';
  return (
    <Touchable
      role="button"
      aria-label={
        isSorted ? t(`sorted.${sort.direction}`, { name: column.description }) : column.description
      }
      onPress={() => onSortChange({ columnId: column.id, direction: nextDirection })}
      style={[styles.headingCell, { width }]}
    >
      <Text
        variant="smallStrong"
        color={isSorted ? 'primary' : 'textMuted'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        style={layout.shrink}
      >
        {column.heading}
      </Text>
      {isSorted && <Arrow size={12} strokeWidth={2.5} color={colors.primary} />}
    </Touchable>
  );
}

/** Sizes each column for its longest text, then distributes the rest of `availableWidth`. */
function computeColumnWidths(
  columns: DataTableColumn[],
  rows: DataTableRow[],
  scale: number,
  availableWidth: number,
): number[] {
  const widths = columns.map((column, index) => {
    const characterCount = Math.max(
      column.heading.length,
      ...rows.map((row) => row.cells[index]?.text.length ?? 0),
    );
    const width = characterCount * CHARACTER_WIDTH + COLUMN_PADDING;
    return Math.min(Math.max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH) * scale;
  });
  const spareWidth = availableWidth - widths.reduce((sum, width) => sum + width, 0);
  return widths.map((width) => width + Math.max(0, spareWidth) / widths.length);
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md },
  body: { flexDirection: 'row' },
  row: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  headingRow: { alignItems: 'stretch', borderTopWidth: 1 },
  headingViewport: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  headings: { flexDirection: 'row' },
  headingCell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
  },
  nameColumn: { borderRightWidth: 1 },
  nameCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  number: { minWidth: 18, fontSize: 18 },
  cellText: { fontSize: 14 },
  highlight: { minWidth: 30, paddingHorizontal: SPACING.xs, paddingVertical: 3, borderRadius: 8 },
  worstText: { textDecorationLine: 'underline' },
});
