import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { spacing } from "../../theme";

type Props = ViewProps & { wrap?: boolean; alignTop?: boolean };

export function Row({ wrap, alignTop, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.row, wrap && styles.wrap, alignTop && styles.alignTop, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrap: { flexWrap: "wrap", gap: spacing.xs },
  alignTop: { alignItems: "flex-start" },
});
