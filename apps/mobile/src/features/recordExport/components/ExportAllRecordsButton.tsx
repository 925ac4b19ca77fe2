import { FHIR_NDJSON_TYPE } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { useToday } from "../../../store/hooks";
import { DownloadButton } from "./DownloadButton";

export function ExportAllRecordsButton(): ReactElement {
  const today = useToday();
  return (
    <DownloadButton
      label="Export all records"
      path="/me/export"
      fileName={`rubrica-records-${today}.ndjson`}
      mimeType={FHIR_NDJSON_TYPE}
    />
  );
}
