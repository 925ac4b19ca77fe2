import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
import { colors, spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useOverviewConditions } from "../../conditions/hooks/useConditions";
import type { Overview } from "../../sync/hooks/useOverview";

/** Past procedures, such as a valve prosthesis, show even beyond this count. */
const MAX_NAME_COUNT = 10;

type Props = { patientId: string; record: Overview };

/** Names the active conditions and past procedures, and opens the whole list. */
export function ConditionsRow({ patientId, record }: Props): ReactElement | null {
  const { t } = useTranslation("history");
  const navigation = useNavigation<MainNavigation>();
  const { conditions } = useOverviewConditions(record);
  if (!conditions?.length) return null;

  const activeConditions = conditions.filter(({ status }) => status === "active");
  const names = activeConditions
    .filter(({ kind }, index) => index < MAX_NAME_COUNT || kind === "procedure")
    .map(({ name, isPrivate }) => (isPrivate ? t("facts.privateCondition", { name }) : name));
  const hiddenCount = activeConditions.length - names.length;
  const text =
    joinParts([...names, hiddenCount > 0 && t("facts.moreConditions", { hiddenCount })]) ||
    t("facts.resolvedConditions", { count: conditions.length });
  return (
    <Touchable
      role="button"
      label={joinParts([t("facts.conditions"), text], ", ")}
      onPress={() => navigation.navigate("Conditions", { patientId })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="overline">{t("facts.conditions")}</AppText>
        <AppText variant={names.length > 0 ? "bodyStrong" : "body"}>{text}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  text: { flex: 1, gap: spacing.xxs },
});
