import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import {
  CONDITION_STATUS_LABELS,
  formatConditionDetails,
  type Condition,
} from "@rubrica/clinical/conditions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { PrivateBadge } from "./PrivateBadge";

type Props = { condition: Condition; isRepeated: boolean };

export function ConditionRow({ condition, isRepeated }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { id, patientId, name, kind, status, isPrivate } = condition;
  const syncBadge = useSyncBadge(id);
  // Procedures share one group, whatever their status.
  const showsStatus = kind === "procedure" && status === "resolved";
  const details = joinParts([
    formatConditionDetails(condition, language),
    showsStatus && CONDITION_STATUS_LABELS[kind][status][language],
  ]);
  const badgeText = joinParts(
    [isPrivate && t("fields.private"), isRepeated && t("list.repeated"), syncBadge?.label],
    ", ",
  );

  return (
    <Touchable
      role="button"
      label={joinParts([name, details, badgeText], ", ")}
      onPress={() => navigation.navigate("ConditionForm", { patientId, conditionId: id })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="item">{name}</AppText>
        {details || badgeText ? (
          <Row wrap>
            {details ? <AppText variant="secondary">{details}</AppText> : null}
            {isPrivate && <PrivateBadge />}
            {isRepeated && <Badge label={t("list.repeated")} />}
            {syncBadge && <Badge {...syncBadge} />}
          </Row>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
