import { useNavigation } from "@react-navigation/native";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Badge, type BadgeProps } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useAppSelector, useIsOffline } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { UnfinishedItemRow } from "../../history/components/UnfinishedItemRow";
import { selectUnfinishedNote } from "../../history/unfinishedNote";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { useGetAnswersQuery, useSetAnswerExpectedMutation } from "../api";
import { mergeAnswers } from "../mergeAnswers";
import { AnswerRow } from "./AnswerRow";

const STATUS_BADGES = {
  awaited: { tone: "warning", icon: "time-outline" },
  answered: { tone: "success", icon: "checkmark" },
  notExpected: { tone: "neutral" },
} satisfies Record<string, Omit<BadgeProps, "label">>;

/** Null while it is not known whether an answer is expected. */
function getStatus(
  hasAnswers: boolean,
  isExpected: boolean | undefined,
): keyof typeof STATUS_BADGES | null {
  if (hasAnswers) return "answered";
  if (isExpected === undefined) return null;
  return isExpected ? "awaited" : "notExpected";
}

type Props = { request: ClinicalDocument };

export function AnswersCard({ request }: Props): ReactElement | null {
  const { t } = useTranslation("answers");
  const navigation = useNavigation<MainNavigation>();
  const isOffline = useIsOffline();
  const { id: documentId, patientId } = request;
  const query = useGetAnswersQuery({ documentId, patientId });
  const [setAnswerExpected, mutation] = useSetAnswerExpectedMutation();
  const changes = useRowChanges(query.currentData?.loadedAt, patientId);
  const unfinishedItem = useAppSelector((state) =>
    selectUnfinishedNote(state, patientId, documentId),
  );

  const answers = mergeAnswers(documentId, query.currentData?.answers ?? [], changes);
  const status = getStatus(answers.length > 0, query.currentData?.isExpected);
  const isCancelled = request.status === "cancelled";
  if (isCancelled && status !== "answered") return null;

  function toggleExpectation(): void {
    void setAnswerExpected({ documentId, isExpected: status === "notExpected" });
  }

  const canToggle = status === "awaited" || status === "notExpected";
  return (
    <Card
      title={t("card.title")}
      action={status && <Badge {...STATUS_BADGES[status]} label={t(`card.${status}`)} />}
    >
      {answers.length > 0 && (
        <View>
          {answers.map((entry) => (
            <AnswerRow key={entry.id} patientId={patientId} entry={entry} />
          ))}
        </View>
      )}
      {unfinishedItem && <UnfinishedItemRow item={unfinishedItem} title={t("card.unfinished")} />}
      {!isOffline && <RequestErrorCard error={query.error} onRetry={query.refetch} />}
      {canToggle && <RequestErrorCard error={mutation.error} onRetry={toggleExpectation} />}
      {!isCancelled && (
        <Row wrap>
          <Button
            grow
            compact
            variant="tinted"
            label={status === "answered" ? t("card.recordAnother") : t("card.record")}
            onPress={() => navigation.navigate("RecordAnswer", { documentId, patientId })}
          />
          {canToggle && (
            <Button
              grow
              compact
              variant="outlined"
              label={status === "awaited" ? t("card.dismiss") : t("card.restore")}
              isLoading={mutation.isLoading || (mutation.isSuccess && query.isFetching)}
              onPress={toggleExpectation}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
