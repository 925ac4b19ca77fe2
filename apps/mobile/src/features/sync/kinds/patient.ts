import { joinParts } from "@rubrica/clinical/common";
import {
  findAllergyChange,
  getDisplayName,
  type Patient,
  type PatientFields,
} from "@rubrica/clinical/patients";
import { getFixedT } from "i18next";
import { z } from "zod";
import { listPatientRecordTags, PATIENT_LIST_TAG } from "../../../api/cacheTags";
import type { RequestError } from "../../../api/errors";
import { getLanguage } from "../../../i18n/language";
import { UNTRACKED } from "../../../store/baseApi";
import type { AppThunk } from "../../../store/createStore";
import type { PatientItem } from "../../../store/outboxItems";
import { cachePatient } from "../../../store/patientCache";
import { syncEndpoints, type PatientEditRequest } from "../api";
import { listPatientConflicts } from "../conflicts";
import { getChangedFields, rebaseChanges } from "../patientChanges";
import { listPatientDetails } from "../patientDetails";
import { storedPatientFieldsSchema } from "../storedPatientFields";
import { addConflictNotice } from "./conflictNotice";
import { FIRST_REVISION, type OutboxKindDefinition } from "./kindDefinition";

const {
  loadAllergyEvents,
  loadLatestPatient,
  loadMatchingPatients,
  uploadNewPatient,
  uploadPatientEdit,
} = syncEndpoints;

export const POSSIBLE_DUPLICATE_CODE = "possible_duplicate";

/** The API's largest page. */
const MAX_EVENT_COUNT = 200;

const contentSchema = storedPatientFieldsSchema.extend({
  // For an item that an earlier release stored.
  socialName: z.string().nullable().default(null),
  guardianName: z.string().nullable().default(null),
  guardianRelationship: z.string().nullable().default(null),
  /** True for a patient added offline, whose form could not look for an existing record. */
  needsDuplicateCheck: z.boolean().optional(),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    patient: z.output<typeof contentSchema>;
  }
}

function assertNoMatchingPatient({ id, content }: PatientItem): AppThunk {
  return async (dispatch) => {
    const { items } = await dispatch(loadMatchingPatients.initiate(content, UNTRACKED)).unwrap();
    // An earlier upload whose response was lost has already created this patient.
    if (!items[0] || items.some((patient) => patient.id === id)) return;
    const t = getFixedT(getLanguage(), "sync");
    throw {
      status: 409,
      code: POSSIBLE_DUPLICATE_CODE,
      message: t(`rejection.${POSSIBLE_DUPLICATE_CODE}`),
      existingId: items[0].id,
    } satisfies RequestError;
  };
}

/** Resolves to the new revision. */
function sendPatientEdit(request: PatientEditRequest): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const patient = await dispatch(uploadPatientEdit.initiate(request, UNTRACKED)).unwrap();
    dispatch(cachePatient(patient));
    return patient.revision;
  };
}

/**
 * The allergies that may have been removed since `baseRevision`. One that `latest` still lists was
 * recorded again, which the fields alone cannot show. Each revision has at most one allergy event.
 */
function loadRemovedAllergies(latest: Patient, baseRevision: number): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    const limit = Math.min(latest.revision - baseRevision, MAX_EVENT_COUNT);
    if (limit < 2) return [];
    const request = { patientId: latest.id, limit };
    const { items } = await dispatch(loadAllergyEvents.initiate(request, UNTRACKED)).unwrap();
    return items.flatMap((event) => event.removed);
  };
}

/** The allergies of `latest` that the item's edit may not remove, although `base` lists them. */
function loadProtectedAllergies(
  { id, content }: PatientItem,
  base: PatientFields & Pick<Patient, "revision">,
  latest: Patient,
): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    if (!findAllergyChange(base, content)?.removed.length) return [];
    // The edit is of a merged duplicate, and the kept record may have had the allergy too.
    if (latest.id !== id) return latest.allergies;
    return dispatch(loadRemovedAllergies(latest, base.revision));
  };
}

export const patientKind: OutboxKindDefinition<"patient"> = {
  contentSchema,
  keepsBaseContent: true,

  describeItem({ content, baseRevision }, language) {
    const t = getFixedT(language, "sync");
    const lines = listPatientDetails(content, language).map(
      ({ label, text }) => text && `${label}: ${text}`,
    );
    return {
      title: baseRevision === null ? t("itemTitle.newPatient") : t("itemTitle.patientEdit"),
      text: joinParts(lines, "\n"),
    };
  },

  uploadItem: (item) => async (dispatch) => {
    const { id, baseContent, baseRevision } = item;
    const { needsDuplicateCheck, ...fields } = item.content;
    if (baseContent !== null && baseRevision !== null) {
      const changes = getChangedFields(baseContent, fields);
      return dispatch(sendPatientEdit({ ...changes, id, revision: baseRevision }));
    }
    if (needsDuplicateCheck) await dispatch(assertNoMatchingPatient(item));
    const request = { ...fields, id };
    dispatch(cachePatient(await dispatch(uploadNewPatient.initiate(request, UNTRACKED)).unwrap()));
    return FIRST_REVISION;
  },

  resolveConflict: (item, error) => async (dispatch) => {
    const { id, content, baseContent, baseRevision } = item;
    if (error.code !== "stale_revision" || baseContent === null || baseRevision === null)
      throw error;

    const latest = await dispatch(loadLatestPatient.initiate(id, UNTRACKED)).unwrap();
    const base = { ...baseContent, revision: baseRevision };
    const protectedAllergies = await dispatch(loadProtectedAllergies(item, base, latest));
    const { changes, ...outcome } = rebaseChanges(base, content, latest, protectedAllergies);
    const conflicts = listPatientConflicts(outcome, content);
    // Archiving a duplicate must not hide the record that it was merged into.
    if (latest.id !== id && changes.archived && !latest.archived) {
      delete changes.archived;
      conflicts.push({ type: "notArchived" });
    }
    await dispatch(sendPatientEdit({ ...changes, id: latest.id, revision: latest.revision }));

    const patient = { patientId: latest.id, patientName: getDisplayName(latest) };
    for (const conflict of conflicts) dispatch(addConflictNotice(patient, conflict));
    // The local fields still lack the other device's changes, so a further edit must merge too.
    return { type: "stored", revision: baseRevision };
  },

  listTags: ({ id }) => [PATIENT_LIST_TAG, { type: "Patients", id }, ...listPatientRecordTags(id)],

  openEditor: ({ id }, navigation) =>
    navigation.navigate("PatientForm", { patientId: id, returnOnSave: true }),
};
