import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, tones, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({
  icon,
  tone = "primary",
  size = sizes.touchTarget,
}: Props): ReactElement {
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} color={tones[tone].foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.control },
});
