import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { isApiError } from "../../../api/errors";
import type { MainNavigation } from "../../../types/navigation";

/** Opens the detail screen when `error` shows that the draft has been issued since it was listed. */
export function useIssuedDocumentRedirect(documentId: string | undefined, error: unknown): void {
  const navigation = useNavigation<MainNavigation>();
  const isIssued = isApiError(error) && error.code === "not_a_draft";

  useEffect(() => {
    if (documentId && isIssued) navigation.replace("DocumentDetail", { documentId });
  }, [documentId, isIssued, navigation]);
}
