import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../theme";
import { AppText } from "./AppText";
import { Card } from "./Card";

type Props = { tiles: { value: string; label: string }[] };

export function CountTiles({ tiles }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {tiles.map(({ value, label }) => (
        <Card key={label} accessible style={styles.tile}>
          <AppText variant="cardTitle">{value}</AppText>
          <AppText variant="secondary">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: { flex: 1, gap: 0, padding: spacing.sm, borderRadius: radii.tile },
});
