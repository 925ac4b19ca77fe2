import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SwitchField } from "../../../components/fields/SwitchField";
import { AppText } from "../../../components/primitives/AppText";
import type { IconName } from "../../../components/primitives/Icon";
import { IconTile } from "../../../components/primitives/IconTile";
import { spacing, type Tone } from "../../../theme";

type Props = {
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({
  title,
  subtitle,
  icon,
  tone,
  isOn,
  disabled,
  onChange,
}: Props): ReactElement {
  return (
    <SwitchField
      label={title}
      isOn={isOn}
      disabled={disabled}
      onChange={onChange}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="item">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
    </SwitchField>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
