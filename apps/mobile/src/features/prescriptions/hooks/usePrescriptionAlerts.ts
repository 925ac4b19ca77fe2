import { skipToken } from "@reduxjs/toolkit/query/react";
import { compareBySeverity, type AlertReport, type ClinicalAlert } from "@rubrica/clinical/alerts";
import { foldText } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { findPatientAlerts } from "@rubrica/clinical/medicines";
import { useMemo } from "react";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline } from "../../../store/hooks";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import {
  useCheckPrescriptionQuery,
  type PrescriptionCheck,
  type PrescriptionCheckRequest,
} from "../../decisionSupport/api";
import { useGetMedicinesQuery } from "../../medicines/api";

const CHECK_DEBOUNCE_MS = 400;
const EMPTY_REPORT: AlertReport = { alerts: [], unchecked: [] };

export type PrescriptionAlerts = {
  /** `report` is complete only when this is "checked". "idle" means there is nothing to check. */
  status: "idle" | "checking" | "checked" | "offline" | "failed";
  report: AlertReport;
  retry: () => void;
};

/** The server reports a name with its whitespace normalised. */
export function hasDrugName(item: PrescriptionItem, name: string): boolean {
  return foldText(item.drugName) === foldText(name);
}

/** The part of an earlier check that concerns the same patient and unchanged drug names. */
function getUnchangedReport(
  check: PrescriptionCheck | undefined,
  request: PrescriptionCheckRequest,
): AlertReport {
  if (check?.request.patientId !== request.patientId) return EMPTY_REPORT;
  const alerts = check.report.alerts.filter(({ itemIndexes }) =>
    itemIndexes.every(
      (index) => check.request.items[index]?.drugName === request.items[index]?.drugName,
    ),
  );
  const unchecked = check.report.unchecked.filter((name) => {
    const wasItemName = check.request.items.some((item) => hasDrugName(item, name));
    return !wasItemName || request.items.some((item) => hasDrugName(item, name));
  });
  return { alerts, unchecked };
}

/** The phone's own check needs no connection, and includes allergies not yet synced. */
function addLocalAlerts(report: AlertReport, localAlerts: ClinicalAlert[]): AlertReport {
  const newAlerts = localAlerts.filter(({ id }) => !report.alerts.some((alert) => alert.id === id));
  return { ...report, alerts: [...newAlerts, ...report.alerts].sort(compareBySeverity) };
}

export function usePrescriptionAlerts(
  items: PrescriptionItem[],
  target: BodyEditorProps["target"],
): PrescriptionAlerts {
  const language = useLanguage();
  const isOffline = useIsOffline();
  const patientId = target?.patientId ?? null;
  const replacesId = target?.replacesId ?? null;
  const allergyTags = target?.context.patient.allergies ?? [];
  const medicines = useGetMedicinesQuery(patientId ?? skipToken).currentData;
  // The debounce and the status compare requests by identity.
  const request = useMemo(() => ({ patientId, replacesId, items }), [patientId, replacesId, items]);
  const debouncedRequest = useDebouncedValue(request, CHECK_DEBOUNCE_MS);
  const hasNamedItem = items.some((item) => item.drugName.trim() !== "");
  const query = useCheckPrescriptionQuery(
    hasNamedItem && !isOffline ? debouncedRequest : skipToken,
  );

  function getStatus(): PrescriptionAlerts["status"] {
    if (!hasNamedItem) return "idle";
    if (isOffline) return "offline";
    if (request !== debouncedRequest || query.isFetching) return "checking";
    return query.isError ? "failed" : "checked";
  }

  // `data` outlives its request, which keeps an alert on screen while the dose is being typed.
  const serverReport = hasNamedItem ? getUnchangedReport(query.data, request) : EMPTY_REPORT;
  return {
    status: getStatus(),
    report: addLocalAlerts(
      serverReport,
      findPatientAlerts(items, allergyTags, medicines, language),
    ),
    retry: query.refetch,
  };
}
