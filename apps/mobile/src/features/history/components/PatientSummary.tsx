import type { PatientOverview } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { TreatmentPlanCards } from "../../dentistry/components/TreatmentPlanCards";
import { CurrentMedicinesCard } from "../../medicines/components/CurrentMedicinesCard";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { ConflictNotices } from "../../sync/components/ConflictNotices";
import { UnsyncedWorkNotice } from "../../sync/components/UnsyncedWorkNotice";
import { LastVisitCard } from "./LastVisitCard";
import { PatientFactsCard } from "./PatientFactsCard";
import { PatientShortcuts } from "./PatientShortcuts";
import { UnfinishedNoteRow } from "./UnfinishedNoteRow";
import { WaitingDraftsCard } from "./WaitingDraftsCard";

type Props = {
  patient: Patient;
  overview: PatientOverview | undefined;
  onShowMedicines: () => void;
  onShowValue: (seriesKey: string) => void;
  onShowDrafts: () => void;
};

export function PatientSummary({
  patient,
  overview,
  onShowMedicines,
  onShowValue,
  onShowDrafts,
}: Props): ReactElement {
  const isLocalOnly = useIsLocalOnlyPatient(patient.id);
  return (
    <>
      <ArchivedPatientNotice patient={patient} />
      <ConflictNotices patientId={patient.id} />
      <UnfinishedNoteRow patientId={patient.id} />
      <PatientFactsCard
        patient={patient}
        leaveDayCount={overview?.leaveDayCount ?? 0}
        onShowValue={onShowValue}
      />
      {!isLocalOnly && <CurrentMedicinesCard patient={patient} onShowAll={onShowMedicines} />}
      <TreatmentPlanCards patientId={patient.id} />
      <WaitingDraftsCard patientId={patient.id} onShowAll={onShowDrafts} />
      <LastVisitCard patientId={patient.id} lineCount={2} />
      <UnsyncedWorkNotice />
      <PatientShortcuts patientId={patient.id} isPatientDeceased={patient.deathDate !== null} />
    </>
  );
}
