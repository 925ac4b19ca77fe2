import { useTranslation } from "react-i18next";
import type { ChoiceOption } from "../../../components/fields/ChoiceChips";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { useProfessional } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";

const SEGMENTS = ["timeline", "medicines", "results", "teeth"] as const;

export type Segment = (typeof SEGMENTS)[number];

export function useSegmentOptions(patientId: string): ChoiceOption<Segment>[] {
  const { t } = useTranslation("history");
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const isDentist = useProfessional().profession === "dentist";
  const labelGroup = useIsNarrowLayout() || isDentist ? "shortSegments" : "segments";
  const isOffered = { timeline: true, medicines: !isLocalOnly, results: true, teeth: isDentist };
  return SEGMENTS.filter((segment) => isOffered[segment]).map((value) => ({
    value,
    label: t(`${labelGroup}.${value}`),
  }));
}
