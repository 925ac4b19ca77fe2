import { useRef, useState } from "react";
import { useDeviceServices } from "../../../services/deviceServices";
import { pickSpreadsheet, type Spreadsheet, type SpreadsheetProblem } from "../pickSpreadsheet";

type SpreadsheetPicker = {
  spreadsheet: Spreadsheet | null;
  /** Why the latest pick gave no file. */
  problem: SpreadsheetProblem | null;
  openPicker: () => void;
  clearSpreadsheet: () => void;
};

export function useSpreadsheetPicker(): SpreadsheetPicker {
  const services = useDeviceServices();
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  const [problem, setProblem] = useState<SpreadsheetProblem | null>(null);
  // The system refuses a second picker, which a double tap would open.
  const isPicking = useRef(false);

  async function pickFile(): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    const result = await pickSpreadsheet(services).catch(() => ({
      spreadsheet: undefined,
      problem: "unreadable" as const,
    }));
    isPicking.current = false;
    // A cancelled pick keeps the file under review.
    if (!result.spreadsheet && !result.problem) return;
    setSpreadsheet(result.spreadsheet ?? null);
    setProblem(result.problem ?? null);
  }

  return {
    spreadsheet,
    problem,
    openPicker: () => void pickFile(),
    clearSpreadsheet: () => setSpreadsheet(null),
  };
}
