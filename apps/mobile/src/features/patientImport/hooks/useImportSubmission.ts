import type { PatientImportReport } from "@rubrica/clinical/patientImport";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { UNTRACKED } from "../../../store/baseApi";
import { useAppDispatch } from "../../../store/hooks";
import { importApi, type ImportChoices } from "../api";

type ImportOptions = ImportChoices & { addAllergies: boolean };

type ImportSubmission = {
  /** Set once the patients are stored. */
  report: PatientImportReport | undefined;
  error: unknown;
  isImporting: boolean;
  submitImport: () => void;
};

export function useImportSubmission(
  content: ArrayBuffer,
  options: ImportOptions,
): ImportSubmission {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ data?: PatientImportReport; error?: unknown }>({});
  const [isImporting, setIsImporting] = useState(false);
  // Set before the next render, which a double tap can precede.
  const isSending = useRef(false);
  // A retry has the same id, so after a lost response it gets the first try's outcomes.
  const lastAttempt = useRef({ id: "", optionsKey: "" });

  async function sendImport(): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    const optionsKey = JSON.stringify(options);
    if (lastAttempt.current.optionsKey !== optionsKey)
      lastAttempt.current = { id: randomUUID(), optionsKey };

    setResult({});
    setIsImporting(true);
    const request = { id: lastAttempt.current.id, content, ...options };
    setResult(await dispatch(importApi.endpoints.importPatients.initiate(request, UNTRACKED)));
    setIsImporting(false);
    isSending.current = false;
  }

  return {
    report: result.data,
    error: result.error,
    isImporting,
    submitImport: () => void sendImport(),
  };
}
