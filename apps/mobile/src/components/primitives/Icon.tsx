import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import { colors, sizes, type ColorName } from "../../theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = "textSecondary", size = sizes.icon }: Props): ReactElement {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
