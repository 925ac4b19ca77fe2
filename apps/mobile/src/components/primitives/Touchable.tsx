import type { ReactElement, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { opacities, sizes } from "../../theme";

type Props = Omit<PressableProps, "style" | "role"> & {
  ref?: Ref<View>;
  role: Role;
  /** The accessible name. It replaces the children for a screen reader. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ label, style, disabled, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
