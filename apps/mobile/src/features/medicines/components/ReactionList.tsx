import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { formatMedicineName, type Reaction, type ReactionGrade } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { RowGroup } from "../../../components/lists/RowGroup";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { spacing } from "../../../theme";
import { useGradeReactionMutation } from "../api";
import { ReactionGradeField } from "./ReactionGradeField";
import { UndoActionButton } from "./UndoActionButton";

const TITLE = "Adverse reactions";

type RowProps = { patientId: string; reaction: Reaction };

function ReactionRow({ patientId, reaction }: RowProps): ReactElement {
  const [gradeReaction] = useGradeReactionMutation();
  const medicineName = formatMedicineName(reaction);

  async function changeGrade(reactionGrade: ReactionGrade): Promise<void> {
    if (reactionGrade === reaction.grade) return;
    const { error } = await gradeReaction({ patientId, actionId: reaction.id, reactionGrade });
    if (error) showToast(getErrorMessage(error), "error");
    else showToast("Reaction updated");
  }

  return (
    <View role="group" aria-label={`Reaction to ${medicineName}`} style={styles.reaction}>
      <Row alignTop>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{medicineName}</AppText>
          <AppText variant="secondary" color="danger">
            {joinParts([formatShortDate(reaction.date), reaction.note])}
          </AppText>
        </View>
        <UndoActionButton
          patientId={patientId}
          actionId={reaction.id}
          label="Undo"
          medicineName={`reaction to ${medicineName}`}
          message={`The reaction to ${medicineName} and its stop will be taken back, and it will raise no alert. The timeline keeps both entries.`}
        />
      </Row>
      <ReactionGradeField
        hideLabel
        hint="Until you choose, it counts as serious."
        value={reaction.grade}
        onChange={(grade) => void changeGrade(grade)}
      />
    </View>
  );
}

type Props = { patientId: string; reactions: Reaction[] };

export function ReactionList({ patientId, reactions }: Props): ReactElement | null {
  if (reactions.length === 0) return null;
  return (
    <View role="region" aria-label={TITLE}>
      <RowGroup title={TITLE}>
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
