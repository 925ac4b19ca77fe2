import { skipToken } from "@reduxjs/toolkit/query/react";
import type { DocumentBody } from "@rubrica/clinical/documents";
import { usesConditions, usesLatestValues } from "@rubrica/clinical/generalDocuments";
import { listLetterMedicines, type MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { useMemo } from "react";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { useProfessional, useToday } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { getZonedDateTime } from "../../../utils/zonedTime";
import { useConditions } from "../../conditions/hooks/useConditions";
import { useLatestValues } from "../../measurements/hooks/useLatestValues";
import { useGetMedicinesQuery } from "../../medicines/api";
import { usePatient } from "../../patients/hooks/usePatient";

export type PatientContext = DocumentContext & {
  patient: Patient;
  /** While false, the medicine list is empty whatever the patient takes. */
  areMedicinesLoaded: boolean;
  /** While false, the conditions and values are not requested. */
  loadsOverview: boolean;
  /** Null until it has loaded, and for a patient who is only on this phone. */
  medicineList: MedicineList | null;
};

type PatientContextResult = {
  context: PatientContext | null;
  /** For `LoadStateCard`, while `context` is null. */
  patientQuery: LoadQuery;
  /** For `LoadStateCard`, until `areMedicinesLoaded`. */
  medicinesQuery: LoadQuery;
};

/** True when `body` needs the conditions or the latest values, which come in the patient's overview. */
export function usesOverview(body: DocumentBody): boolean {
  return usesConditions(body) || usesLatestValues(body);
}

/** The context waits only for the patient, so a slow connection never delays writing. */
export function usePatientContext(
  patientId: string | null,
  { loadsOverview = false } = {},
): PatientContextResult {
  const professional = useProfessional();
  const today = useToday();
  const { patient, query: patientQuery } = usePatient(patientId);
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const medicinesQuery = useGetMedicinesQuery(
    patientId === null || isLocalOnly ? skipToken : patientId,
  );
  const medicines = medicinesQuery.currentData;
  const areMedicinesLoaded = isLocalOnly || medicines !== undefined;
  const overviewPatientId = loadsOverview ? patientId : null;
  const { conditions } = useConditions(overviewPatientId);
  const { latestValues } = useLatestValues(overviewPatientId);

  const context = useMemo(() => {
    if (!patient) return null;
    const language = professional.documentLanguage;
    return {
      patient,
      professional,
      today,
      getCurrentDateTime: () =>
        getZonedDateTime(new Date().toISOString(), professional.utcOffsetMinutes),
      medicines: medicines ? listLetterMedicines(medicines, language) : [],
      conditions,
      latestValues,
      areMedicinesLoaded,
      loadsOverview,
      medicineList: medicines ?? null,
    };
  }, [
    patient,
    professional,
    today,
    medicines,
    areMedicinesLoaded,
    conditions,
    latestValues,
    loadsOverview,
  ]);

  return { context, patientQuery, medicinesQuery };
}
