import type { ReactElement } from "react";
import { ImportReview } from "../../features/patientImport/components/ImportReview";
import { ImportStart } from "../../features/patientImport/components/ImportStart";
import { useSpreadsheetPicker } from "../../features/patientImport/hooks/useSpreadsheetPicker";

export function PatientImportScreen(): ReactElement {
  const { spreadsheet, problem, openPicker, clearSpreadsheet } = useSpreadsheetPicker();
  if (!spreadsheet) return <ImportStart problem={problem} onChooseFile={openPicker} />;
  return (
    <ImportReview
      key={spreadsheet.id}
      spreadsheet={spreadsheet}
      onChooseFile={openPicker}
      onUndone={clearSpreadsheet}
    />
  );
}
