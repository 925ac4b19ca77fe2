import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { useEffect, useEffectEvent } from "react";
import { useAppDispatch, useIsOffline } from "../../../store/hooks";
import { queueMissingPdf } from "../../sync/kinds/pdf";

/** Queues the PDF of a document that has none, such as one that another program issued. */
export function usePdfUpload(document: ClinicalDocument | undefined): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const queuePdf = useEffectEvent(() => {
    if (document && !isOffline) dispatch(queueMissingPdf(document));
  });
  useEffect(() => queuePdf(), [document?.id, document?.issuedAt, isOffline]);
}
