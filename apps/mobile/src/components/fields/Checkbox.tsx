import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";

type Props = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  hint?: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  disabled?: boolean;
};

export function Checkbox({
  label,
  isChecked,
  onChange,
  hint,
  hideLabel,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={joinParts([label, hint], ", ")}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" color="textOnDark" size={18} />}
      </View>
      {!hideLabel && (
        <View style={styles.text}>
          <AppText>{label}</AppText>
          {hint ? <AppText variant="secondary">{hint}</AppText> : null}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.checkbox,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  text: { flex: 1 },
});
