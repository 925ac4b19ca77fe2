import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";
import { AppText } from "../../../components/AppText";
import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { colors, spacing, type Tone } from "../../../theme";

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
    <Row style={styles.row}>
      {/* The platform's switch is under 44 points high, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="item">{title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
      </Pressable>
      <Switch
        aria-label={title}
        value={isOn}
        disabled={disabled}
        hitSlop={spacing.sm}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.card}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: spacing.sm },
  label: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: spacing.xxs },
});
