import type { PatientOverview } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { CurrentMedicinesCard } from "../../medicines/components/CurrentMedicinesCard";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { ConflictNotices } from "../../sync/components/ConflictNotices";
import { UnsyncedWorkNotice } from "../../sync/components/UnsyncedWorkNotice";
import { DocumentShortcuts } from "./DocumentShortcuts";
import { PatientFactsCard } from "./PatientFactsCard";
import { UnfinishedNoteRow } from "./UnfinishedNoteRow";
import { WaitingDraftsCard } from "./WaitingDraftsCard";

type Props = {
  patient: Patient;
  overview: PatientOverview | undefined;
  onShowMedicines: () => void;
  onShowDrafts: () => void;
};

export function PatientSummary({
  patient,
  overview,
  onShowMedicines,
  onShowDrafts,
}: Props): ReactElement {
  const isLocalOnly = useIsLocalOnlyPatient(patient.id);
  return (
    <>
      <ArchivedPatientNotice patient={patient} />
      <ConflictNotices patientId={patient.id} />
      <UnfinishedNoteRow patientId={patient.id} />
      <PatientFactsCard patient={patient} overview={overview} />
      {!isLocalOnly && <CurrentMedicinesCard patient={patient} onShowAll={onShowMedicines} />}
      <DocumentShortcuts patientId={patient.id} />
      <UnsyncedWorkNotice />
      <WaitingDraftsCard patientId={patient.id} onShowAll={onShowDrafts} />
    </>
  );
}
