import type { BlockOfType } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { colors, spacing } from "../../../theme";

/** At the default text size. A narrower table would break a fee between its digits, so it scrolls. */
const MIN_TABLE_WIDTH = 240;

type Props = { block: BlockOfType<"table"> };

export function TableBlock({ block: { columns, rows, footer } }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();

  function renderCells(cells: string[], section: "header" | "body" | "footer"): ReactElement[] {
    return columns.map(({ align, widthPercent }, index) => (
      <AppText
        key={index}
        role={section === "header" ? "columnheader" : "cell"}
        variant={section === "body" ? "secondary" : "label"}
        color="text"
        style={[
          styles.cell,
          index < columns.length - 1 && styles.innerCell,
          { width: `${widthPercent}%`, textAlign: align },
        ]}
      >
        {cells[index]}
      </AppText>
    ));
  }

  const labels = columns.map(({ label }) => label);
  return (
    <ScrollView
      horizontal
      contentContainerStyle={[styles.table, { minWidth: MIN_TABLE_WIDTH * fontScale }]}
    >
      <View role="table" style={styles.table}>
        <View role="row" style={[styles.row, styles.header]}>
          {renderCells(labels, "header")}
        </View>
        {rows.map((cells, index) => (
          <View key={index} role="row" style={styles.row}>
            {renderCells(cells, "body")}
          </View>
        ))}
        {footer && (
          <View role="row" style={[styles.row, styles.footer]}>
            {renderCells(footer, "footer")}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { width: "100%" },
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.cardBorder },
  header: { borderColor: colors.text },
  footer: { borderTopWidth: 1, borderBottomWidth: 0, borderColor: colors.text },
  cell: { paddingVertical: spacing.xs },
  innerCell: { paddingRight: spacing.xs },
});
