import { FHIR_JSON_TYPE } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { Card } from "../../../components/primitives/Card";
import { useToday } from "../../../store/hooks";
import { DownloadButton } from "./DownloadButton";

type Props = { patientId: string };

export function FhirExportCard({ patientId }: Props): ReactElement {
  const today = useToday();
  return (
    <Card
      title="For another system"
      subtitle="The whole record as a FHIR R4 file, whatever you choose above."
    >
      <DownloadButton
        label="Share FHIR file"
        path={`/patients/${patientId}/fhir`}
        fileName={`patient-record-${today}.json`}
        mimeType={FHIR_JSON_TYPE}
      />
    </Card>
  );
}
