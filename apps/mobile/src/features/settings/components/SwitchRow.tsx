import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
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
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="item">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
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
  text: { flex: 1, gap: spacing.xxs },
});
