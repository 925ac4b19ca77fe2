import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ToothButton } from "../../../components/clinical/ToothButton";
import { colors, spacing } from "../../../theme";
import type { ToothStatus } from "../toothStatuses";
import { ToothStatusIcon } from "./ToothStatusIcon";

type Props = { tooth: string; statuses: ToothStatus[]; onPress: () => void };

export function MarkedTooth({ tooth, statuses, onPress }: Props): ReactElement {
  const { t } = useTranslation(["dentistry", "common"]);
  const isMissing = statuses.includes("missing");
  const statusLabels = statuses.map((status) => t(`status.${status}`));
  return (
    <ToothButton
      tooth={tooth}
      role="button"
      label={[t("common:teeth.tooth", { tooth }), ...statusLabels].join(", ")}
      onPress={onPress}
      shapeStyle={statuses.map((status) => styles[status])}
      numberColor={isMissing ? "neutral" : "text"}
      numberStyle={isMissing && styles.struck}
    >
      <View style={styles.icons}>
        {statuses.map((status) => (
          <ToothStatusIcon key={status} status={status} />
        ))}
      </View>
    </ToothButton>
  );
}

const styles = StyleSheet.create({
  planned: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.warning },
  treated: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.accent },
  missing: { borderColor: colors.neutralTint, backgroundColor: colors.neutralTint },
  recorded: {},
  struck: { textDecorationLine: "line-through" },
  icons: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: -2 * spacing.xxs,
    justifyContent: "space-between",
    pointerEvents: "none",
  },
});
