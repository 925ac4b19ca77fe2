import type { ReactElement, ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  Switch,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { colors, opacities, sizes, spacing } from "../../theme";
import { Row } from "../primitives/Row";

type Props = {
  /** The accessible name. `children` are the visible label. */
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function SwitchField({
  label,
  isOn,
  disabled,
  onChange,
  style,
  children,
}: Props): ReactElement {
  return (
    <Row style={style}>
      {/* The platform's switch is under 44 points high, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        {children}
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        disabled={disabled}
        hitSlop={spacing.sm}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.card}
        onValueChange={onChange}
        style={disabled && styles.disabled}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  // iOS dims a disabled switch itself. Elsewhere `trackColor` overrides the disabled colour.
  disabled: { opacity: Platform.OS === "ios" ? 1 : opacities.disabled },
});
