import { FHIR_NDJSON_TYPE } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../../store/hooks";
import { DownloadButton } from "./DownloadButton";

export function ExportAllRecordsButton(): ReactElement {
  const { t } = useTranslation("recordExport");
  const today = useToday();
  return (
    <DownloadButton
      label={t("account.export")}
      path="/me/export"
      fileName={`${t("account.fileName")}-${today}.ndjson`}
      mimeType={FHIR_NDJSON_TYPE}
    />
  );
}
