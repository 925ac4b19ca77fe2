import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeTextLayout } from "../../../components/layout/useIsLargeTextLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Icon, type IconName } from "../../../components/primitives/Icon";
import { IconTile } from "../../../components/primitives/IconTile";
import { Touchable } from "../../../components/primitives/Touchable";
import { colors, radii, spacing } from "../../../theme";

type Props = { label: string; description: string; icon: IconName; onPress: () => void };

export function ChoiceCard({ label, description, icon, onPress }: Props): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  return (
    <Touchable
      role="button"
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.card}
    >
      {!isLargeText && <IconTile icon={icon} />}
      <View style={styles.text}>
        <AppText variant="item">{label}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: spacing.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
