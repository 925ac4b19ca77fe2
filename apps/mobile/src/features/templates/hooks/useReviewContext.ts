import { listAllCourses, listAllMedicines } from "@rubrica/clinical/medicines";
import type { ReviewContext } from "@rubrica/clinical/templates";
import { useMemo } from "react";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { useProfessional, useToday } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useConditions } from "../../conditions/hooks/useConditions";
import { useGetCompleteMedicinesQuery } from "../../medicines/api";
import { usePatient } from "../../patients/hooks/usePatient";

/** `context` is null until the patient, the conditions and every medicine, past ones included, are loaded. */
export function useReviewContext(patientId: string): {
  context: ReviewContext | null;
  pendingQuery: LoadQuery;
} {
  const professional = useProfessional();
  const today = useToday();
  const { patient, query: patientQuery } = usePatient(patientId);
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const medicinesQuery = useGetCompleteMedicinesQuery(patientId, { skip: isLocalOnly });
  const medicines = medicinesQuery.currentData;
  const { conditions, query: conditionsQuery } = useConditions(patientId, {
    refetchesOnMount: true,
  });

  const context = useMemo(() => {
    if (!patient || !conditions || (!medicines && !isLocalOnly)) return null;
    const courses = medicines ? listAllMedicines(medicines).flatMap(listAllCourses) : [];
    const drugNames = [...new Set(courses.map((course) => course.drugName))];
    return { patient, professional, today, drugNames, conditions };
  }, [patient, professional, today, medicines, conditions, isLocalOnly]);

  const recordQuery = medicines ? conditionsQuery : medicinesQuery;
  return { context, pendingQuery: patient ? recordQuery : patientQuery };
}
