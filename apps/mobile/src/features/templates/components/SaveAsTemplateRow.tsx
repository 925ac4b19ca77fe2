import { useNavigation } from "@react-navigation/native";
import type { ClinicalDocument, DocumentBody } from "@rubrica/clinical/documents";
import { createTemplateReview } from "@rubrica/clinical/templates";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { Spinner } from "../../../components/primitives/Spinner";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { useReviewContext } from "../hooks/useReviewContext";

/** `onOpen` must unmount the row. */
type Props = { body: DocumentBody | ClinicalDocument; patientId: string; onOpen: () => void };

/** Waits for the patient and their medicines, which are needed to find both in the text. */
export function SaveAsTemplateRow({ body, patientId, onOpen }: Props): ReactElement {
  const { t } = useTranslation("templates");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { context, pendingQuery } = useReviewContext(patientId);
  const [isRequested, setIsRequested] = useState(false);
  const isWaiting = isRequested && pendingQuery.isFetching;

  useEffect(() => {
    if (!isRequested || !context) return;
    const asIssued = "printout" in body &&
      body.printout && {
        today: body.date,
        formerNames: [body.printout.patient.name, body.printout.patient.civilName ?? ""],
      };
    onOpen();
    navigation.navigate("TemplateEditor", {
      review: createTemplateReview(body, { ...context, ...asIssued }, language),
    });
  }, [isRequested, context, body, language, navigation, onOpen]);

  return (
    <>
      <ListRow
        flat
        title={t("saveAsTemplate.title")}
        subtitle={t("saveAsTemplate.subtitle")}
        leading={<IconTile icon="bookmark-outline" />}
        trailing={isWaiting ? <Spinner /> : undefined}
        onPress={() => setIsRequested(true)}
      />
      {isRequested && !isWaiting && (
        <RequestErrorCard error={pendingQuery.error} onRetry={pendingQuery.refetch} />
      )}
    </>
  );
}
