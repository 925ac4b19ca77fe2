import { FHIR_JSON_TYPE } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/primitives/Card";
import { useToday } from "../../../store/hooks";
import { DownloadButton } from "./DownloadButton";

type Props = { patientId: string };

export function FhirExportCard({ patientId }: Props): ReactElement {
  const { t } = useTranslation("recordExport");
  const today = useToday();
  return (
    <Card title={t("fhir.title")} subtitle={t("fhir.subtitle")}>
      <DownloadButton
        label={t("fhir.share")}
        path={`/patients/${patientId}/fhir`}
        fileName={`${t("fhir.fileName")}-${today}.json`}
        mimeType={FHIR_JSON_TYPE}
      />
    </Card>
  );
}
