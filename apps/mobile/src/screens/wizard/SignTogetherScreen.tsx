import type { ReactElement } from "react";
import { LoadStateCard } from "../../components/LoadStateCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { usePatientContext } from "../../features/editors/hooks/useDocumentContext";
import { BatchReview } from "../../features/wizard/components/BatchReview";
import { usePatientDrafts } from "../../features/wizard/hooks/usePatientDrafts";
import type { MainScreenProps } from "../../types/navigation";

export function SignTogetherScreen({ route }: MainScreenProps<"SignTogether">): ReactElement {
  const { patientId, documentIds } = route.params;
  const { context, patientQuery } = usePatientContext(patientId);
  const { drafts, query, setSelected } = usePatientDrafts(patientId, documentIds);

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
    <Screen header={<ScreenHeader title="Sign together" />}>
      <LoadStateCard subject="the drafts" query={context ? query : patientQuery} />
    </Screen>
  );
}
