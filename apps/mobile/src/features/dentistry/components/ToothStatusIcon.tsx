import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/primitives/Icon";
import { colors, radii, tones } from "../../../theme";
import { STATUS_APPEARANCES, type ToothStatus } from "../toothStatuses";

const DIAMETER = 18;
const GLYPH_SIZE = 11;

export function ToothStatusIcon({ status }: { status: ToothStatus }): ReactElement {
  const { icon, tone } = STATUS_APPEARANCES[status];
  return (
    <View style={[styles.disc, { backgroundColor: colors[tones[tone].foreground] }]}>
      <Icon name={icon} color="textOnDark" size={GLYPH_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
