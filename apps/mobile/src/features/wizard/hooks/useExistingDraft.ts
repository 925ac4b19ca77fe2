import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { isRequestError } from "../../../api/errors";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import type { MainNavigation } from "../../../types/navigation";
import type { DraftActions } from "./useDraft";

/** Opens the draft with `draftId`, or its detail screen if it has been issued since it was listed. */
export function useExistingDraft(draftId: string | undefined, actions: DraftActions): LoadQuery {
  const navigation = useNavigation<MainNavigation>();
  const [error, setError] = useState<unknown>(null);
  const openDraft = useEffectEvent((id: string) => actions.openDraft(id));

  useEffect(() => {
    if (!draftId) return;
    if (!error) {
      openDraft(draftId).catch(setError);
    } else if (isRequestError(error) && error.code === "not_a_draft") {
      navigation.replace("DocumentDetail", { documentId: draftId });
    }
  }, [draftId, error, navigation]);

  return { error, isFetching: !error, refetch: () => setError(null) };
}
