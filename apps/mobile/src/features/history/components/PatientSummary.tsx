import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { TreatmentPlanCards } from "../../dentistry/components/TreatmentPlanCards";
import { CurrentMedicinesCard } from "../../medicines/components/CurrentMedicinesCard";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { ConflictNotices } from "../../sync/components/ConflictNotices";
import { UnsyncedWorkNotice } from "../../sync/components/UnsyncedWorkNotice";
import { useOverview } from "../../sync/hooks/useOverview";
import { LastVisitCard } from "./LastVisitCard";
import { PatientFactsCard } from "./PatientFactsCard";
import { PatientShortcuts } from "./PatientShortcuts";
import { UnfinishedNoteRow } from "./UnfinishedNoteRow";
import { WaitingDraftsCard } from "./WaitingDraftsCard";

type Props = {
  patient: Patient;
  onShowMedicines: () => void;
  onShowValue: (seriesKey: string) => void;
  onShowDrafts: () => void;
};

export function PatientSummary({
  patient,
  onShowMedicines,
  onShowValue,
  onShowDrafts,
}: Props): ReactElement {
  const isLocalOnly = useIsLocalOnlyPatient(patient.id);
  // Read once for all the cards, since each query hook builds selectors and dispatches at mount.
  const record = useOverview(patient.id);
  return (
    <>
      <ArchivedPatientNotice patient={patient} />
      <ConflictNotices patientId={patient.id} />
      <UnfinishedNoteRow patientId={patient.id} />
      <PatientFactsCard patient={patient} record={record} onShowValue={onShowValue} />
      {!isLocalOnly && <CurrentMedicinesCard patient={patient} onShowAll={onShowMedicines} />}
      <TreatmentPlanCards patientId={patient.id} record={record} />
      <WaitingDraftsCard patientId={patient.id} onShowAll={onShowDrafts} />
      <LastVisitCard patientId={patient.id} lineCount={2} />
      <UnsyncedWorkNotice />
      <PatientShortcuts patientId={patient.id} isPatientDeceased={patient.deathDate !== null} />
    </>
  );
}
