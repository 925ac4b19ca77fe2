import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { usePatientDrafts } from "../../features/documents/hooks/usePatientDrafts";
import { usePatientContext, usesOverview } from "../../features/editors/hooks/usePatientContext";
import { BatchReview } from "../../features/wizard/components/BatchReview";
import type { MainScreenProps } from "../../types/navigation";

export function SignTogetherScreen({ route }: MainScreenProps<"SignTogether">): ReactElement {
  const { t } = useTranslation("wizard");
  const { patientId, documentIds } = route.params;
  const { drafts, query, setSelected } = usePatientDrafts(patientId, documentIds);
  const loadsOverview = drafts?.some(({ body }) => usesOverview(body));
  const { context, patientQuery } = usePatientContext(patientId, { loadsOverview });

  if (context && drafts)
    return (
      <BatchReview
        drafts={drafts}
        context={context}
        query={query}
        onSelectionChange={setSelected}
      />
    );
  return (
    <Screen header={<ScreenHeader title={t("batch.title")} />}>
      <LoadStateCard subject={t("batch.subject")} query={context ? query : patientQuery} />
    </Screen>
  );
}
