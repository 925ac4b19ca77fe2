import type { ImportRow, SheetColumn } from "@rubrica/clinical/patientImport";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Segments } from "../../../components/fields/Segments";
import { useContentPadding } from "../../../components/layout/useContentPadding";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";
import { useCountOptions } from "../hooks/useCountOptions";
import { ColumnRow } from "./ColumnRow";
import { FlaggedRow } from "./FlaggedRow";

const SEGMENTS = ["columns", "invalid", "allergies", "warnings"] as const;
type Segment = (typeof SEGMENTS)[number];

type Item = SheetColumn | ImportRow;

function isRow(item: Item): item is ImportRow {
  return "rowNumber" in item;
}

function getRowSegment({ outcome, newAllergies }: ImportRow): Segment {
  if (outcome === "invalid") return "invalid";
  return newAllergies?.length ? "allergies" : "warnings";
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

type Props = {
  /** The rows that have a message. */
  rows: ImportRow[];
  columns?: SheetColumn[];
  onColumnPress?: (column: SheetColumn) => void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
};

/** One segment for the columns and for each kind of row, if it has any. */
export function ReportList({ rows, columns = [], onColumnPress, children }: Props): ReactElement {
  const { t } = useTranslation("patientImport");
  const contentPadding = useContentPadding();
  const toCountOptions = useCountOptions();
  const [chosenName, setChosenName] = useState<Segment>("columns");
  const segments = SEGMENTS.map((name): { name: Segment; items: Item[] } => ({
    name,
    items: name === "columns" ? columns : rows.filter((row) => getRowSegment(row) === name),
  })).filter(({ items }) => items.length > 0);
  const segment = segments.find(({ name }) => name === chosenName) ?? segments[0];
  const options = segments.map(({ name, items }) => ({
    value: name,
    label: t(`segment.${name}`, { countText: toCountOptions(items.length).countText }),
  }));

  return (
    <FlashList
      data={segment?.items ?? []}
      keyExtractor={(item) => (isRow(item) ? `row:${item.rowNumber}` : `column:${item.index}`)}
      getItemType={(item) => (isRow(item) ? "row" : "column")}
      renderItem={({ item }) =>
        isRow(item) ? (
          <FlaggedRow row={item} />
        ) : (
          <ColumnRow column={item} onPress={() => onColumnPress?.(item)} />
        )
      }
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {segment && (
            <>
              {options.length > 1 ? (
                <Segments options={options} value={segment.name} onChange={setChosenName} />
              ) : (
                <AppText variant="overline" role="heading">
                  {options[0]?.label}
                </AppText>
              )}
              <AppText variant="secondary">{t(`segmentHint.${segment.name}`)}</AppText>
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  separator: { height: 8 },
});
