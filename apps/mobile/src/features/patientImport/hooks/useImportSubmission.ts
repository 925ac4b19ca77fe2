import type { PatientImportReport } from "@rubrica/clinical/patientImport";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { UNTRACKED } from "../../../store/baseApi";
import { useAppDispatch } from "../../../store/hooks";
import { importApi, type ImportChoices } from "../api";

type ImportOptions = ImportChoices & { addAllergies: boolean };

type SubmissionResult = { options?: ImportOptions; data?: PatientImportReport; error?: unknown };

type ImportSubmission = {
  /** Set once the patients are stored. */
  report: PatientImportReport | undefined;
  hasAddedAllergies: boolean;
  /** Unset once the options change, so that a retry never sends options that await their dry run. */
  error: unknown;
  isImporting: boolean;
  submitImport: () => void;
};

export function useImportSubmission(
  content: ArrayBuffer,
  options: ImportOptions,
): ImportSubmission {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<SubmissionResult>({});
  const [isImporting, setIsImporting] = useState(false);
  // Set before the next render, which a double tap can precede.
  const isSending = useRef(false);
  // A retry has the same id, so after a lost response it gets the first try's outcomes.
  const lastAttempt = useRef({ id: "", optionsKey: "" });
  const optionsKey = JSON.stringify(options);

  async function sendImport(): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    if (lastAttempt.current.optionsKey !== optionsKey)
      lastAttempt.current = { id: randomUUID(), optionsKey };

    setResult({});
    setIsImporting(true);
    const request = { id: lastAttempt.current.id, content, ...options };
    const response = await dispatch(
      importApi.endpoints.importPatients.initiate(request, UNTRACKED),
    );
    setResult({ ...response, options });
    setIsImporting(false);
    isSending.current = false;
  }

  return {
    report: result.data,
    hasAddedAllergies: result.options?.addAllergies ?? false,
    error: JSON.stringify(result.options) === optionsKey ? result.error : undefined,
    isImporting,
    submitImport: () => void sendImport(),
  };
}
