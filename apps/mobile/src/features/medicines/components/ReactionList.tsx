import { joinParts } from "@rubrica/clinical/common";
import { formatShortPartialDate } from "@rubrica/clinical/conditions";
import {
  formatMedicineName,
  getReactionDate,
  type Reaction,
  type ReactionGrade,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { RowGroup } from "../../../components/lists/RowGroup";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { useGradeReactionMutation } from "../api";
import { ReactionGradeField } from "./ReactionGradeField";
import { UndoActionButton } from "./UndoActionButton";

type RowProps = { patientId: string; reaction: Reaction };

function ReactionRow({ patientId, reaction }: RowProps): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const language = useLanguage();
  const [gradeReaction] = useGradeReactionMutation();
  const name = formatMedicineName(reaction);

  async function changeGrade(reactionGrade: ReactionGrade): Promise<void> {
    if (reactionGrade === reaction.grade) return;
    const { error } = await gradeReaction({ patientId, actionId: reaction.id, reactionGrade });
    if (error) showToast(getErrorMessage(error), "error");
    else showToast(t("reactions.updated"));
  }

  return (
    <View role="group" aria-label={t("reactions.name", { name })} style={styles.reaction}>
      <Row alignTop>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary" color="danger">
            {joinParts([
              formatShortPartialDate(getReactionDate(reaction), language),
              reaction.note,
            ])}
          </AppText>
        </View>
        <UndoActionButton
          patientId={patientId}
          actionId={reaction.id}
          label={t("common:actions.undo")}
          accessibleName={t("reactions.undoName", { name })}
          message={t("reactions.undoMessage", { name })}
        />
      </Row>
      <ReactionGradeField
        hideLabel
        hint={t("reactionGrade.ungraded")}
        value={reaction.grade}
        onChange={(grade) => void changeGrade(grade)}
      />
    </View>
  );
}

type Props = { patientId: string; reactions: Reaction[] };

export function ReactionList({ patientId, reactions }: Props): ReactElement | null {
  const { t } = useTranslation("medicines");
  if (reactions.length === 0) return null;
  return (
    <View role="region" aria-label={t("reactions.title")}>
      <RowGroup title={t("reactions.title")}>
        {reactions.map((reaction) => (
          <ReactionRow key={reaction.id} patientId={patientId} reaction={reaction} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  reaction: { gap: spacing.xs, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
