import type { PdfSource } from "@rubrica/clinical/printouts";
import { useTranslation } from "react-i18next";
import { useDeviceServices } from "./deviceServices";
import { useShareTask, type ShareState } from "./useShareTask";

type PdfSharing = ShareState & {
  /** Never rejects; a failure, including one of `loadSource`, sets `error`. */
  sharePdf(loadSource: () => Promise<PdfSource>): Promise<void>;
};

export function useSharePdf(): PdfSharing {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const { runShareTask, ...state } = useShareTask(t("errors.pdf"));
  return {
    ...state,
    sharePdf: (loadSource) => runShareTask(async () => files.sharePdf(await loadSource())),
  };
}
