// Random steps for two phones of one account, and a ledger of every text that they saved.
import { randomUUID } from "node:crypto";
import { joinParts } from "@rubrica/clinical/common";
import { patientFieldsSchema, type Patient } from "@rubrica/clinical/patients";
import fc from "fast-check";
import { isRequestError } from "../../apps/mobile/src/api/errors";
import { toUnsyncedPatient } from "../../apps/mobile/src/features/patients/localPatients";
import { closeDraft, selectOpenDraft } from "../../apps/mobile/src/features/sync/draftThunks";
import { savePatient } from "../../apps/mobile/src/features/sync/saveRecords";
import { syncOutbox } from "../../apps/mobile/src/features/sync/syncOutbox";
import type { TestAccount } from "./apiClient";
import {
  callEndpoint,
  EDITOR_KEY,
  editPatient,
  loadMerges,
  mergeOnPhone,
  openEditor,
  signTogether,
  typeDraftText,
  typeNote,
  undoMergeOnPhone,
  writeLetter,
  writeNote,
} from "./phoneActions";
import { suspendForever } from "./phoneStorage";
import { interceptNextWrite, loseNextResponse, type SimulatedPhone } from "./simulatedPhone";
import { listStoredTexts, type StoredText } from "./storedTexts";

/** `draftId` is the draft into which `text` was typed, which a conflict may have copied since. */
export type SavedText = { text: string; phone: SimulatedPhone; draftId?: string };

export type Simulation = {
  account: TestAccount;
  patients: Patient[];
  draftIds: string[];
  savedTexts: SavedText[];
  /** What the server held for patients who were then deleted on purpose. */
  erasedTexts: StoredText[];
};

/** `text` is unique to the step. `index` chooses the patient or draft. */
type StepInput = { simulation: Simulation; phone: SimulatedPhone; text: string; index: number };

function choosePatient({ simulation: { patients }, index }: StepInput): Patient {
  return patients[index % patients.length]!;
}

function chooseDraftId({ simulation: { draftIds }, index }: StepInput): string {
  return draftIds[index % draftIds.length]!;
}

function recordText({ simulation, phone, text }: StepInput, draftId?: string): void {
  simulation.savedTexts.push({ text, phone, draftId });
}

function typeIntoOpenDraft(input: StepInput): void {
  const draft = selectOpenDraft(input.phone.getState(), EDITOR_KEY);
  if (!draft) return;
  typeDraftText(input.phone, input.text);
  recordText(input, draft.id);
}

/** The patient as the phone's form would show them. */
async function loadPatient(input: StepInput, id = choosePatient(input).id): Promise<Patient> {
  const item = input.phone.getState().outbox.items[id];
  if (item?.kind === "patient") return toUnsyncedPatient(item, input.simulation.account.id);
  const patient: Patient = await callEndpoint(input.phone, "getPatient", id).unwrap();
  return patient.id === id ? patient : loadPatient(input, patient.id);
}

const STEPS = {
  async addPatient(input) {
    const patient = { ...choosePatient(input), id: randomUUID(), name: input.text };
    await input.phone.dispatch(savePatient(patient.id, patientFieldsSchema.parse(patient), null));
    input.simulation.patients.push(patient);
    recordText(input);
  },
  async addAllergy(input) {
    const patient = await loadPatient(input);
    await editPatient(input.phone, patient, { allergies: [...patient.allergies, input.text] });
    recordText(input);
  },
  async extendPatientNotes(input) {
    const patient = await loadPatient(input);
    await editPatient(input.phone, patient, {
      notes: joinParts([patient.notes, input.text], "\n"),
    });
    recordText(input);
  },
  async renamePatient(input) {
    const { simulation } = input;
    const patient = await loadPatient(input);
    await editPatient(input.phone, patient, { name: input.text });
    // The name that the form showed was replaced on purpose.
    simulation.savedTexts = simulation.savedTexts.filter(({ text }) => text !== patient.name);
    recordText(input);
  },
  async saveNote(input) {
    await writeNote(input.phone, choosePatient(input), input.text);
    recordText(input);
  },
  leaveUnfinishedNote(input) {
    typeNote(input.phone, choosePatient(input), input.text);
    recordText(input);
  },
  startDraft(input) {
    const draftId = writeLetter(input.phone, choosePatient(input), input.text);
    input.simulation.draftIds.push(draftId);
    recordText(input, draftId);
  },
  async editDraft(input) {
    await openEditor(input.phone, chooseDraftId(input));
    typeIntoOpenDraft(input);
  },
  async typeDuringUpload(input) {
    interceptNextWrite(input.phone, (_request, send) => {
      typeIntoOpenDraft(input);
      return send();
    });
    await input.phone.dispatch(syncOutbox());
  },
  closeEditor: ({ phone }) => phone.dispatch(closeDraft(EDITOR_KEY)),
  issueDraft: (input) =>
    signTogether(input.phone, input.simulation.account, [{ id: chooseDraftId(input) }]),
  async deletePatientElsewhere(input) {
    const { account, patients, erasedTexts } = input.simulation;
    const { id } = choosePatient(input);
    // The first patient stays, so that the remaining steps still reach the server.
    if (id === patients[0]!.id) return;
    const texts = (await listStoredTexts(account)).filter(({ patientId }) => patientId === id);
    const { status } = await account.request("DELETE", `/patients/${id}`, { pin: account.pin });
    if (status === 204) erasedTexts.push(...texts);
  },
  async mergePatients(input) {
    const { simulation, phone, index } = input;
    const duplicate = choosePatient({ ...input, index: index + 1 });
    const storedDuplicate = await simulation.account.request("GET", `/patients/${duplicate.id}`);
    // Before the merge, whose response may be lost. The kept record's name replaces this one.
    simulation.savedTexts = simulation.savedTexts.filter(
      ({ text }) => text !== storedDuplicate.body.name,
    );
    await mergeOnPhone(phone, simulation.account, choosePatient(input).id, duplicate.id);
  },
  undoMerge: (input) =>
    undoMergeOnPhone(input.phone, input.simulation.account, choosePatient(input).id),
  loadMerges: ({ phone }) => loadMerges(phone),
  disconnect: ({ phone }) => phone.disconnect(),
  reconnect: ({ phone }) => phone.reconnect(),
  loseResponse: ({ phone }) => loseNextResponse(phone),
  async loseUploadResponse({ phone }) {
    loseNextResponse(phone);
    await phone.reconnect();
  },
  failAfterCommit({ phone }) {
    const error = { status: 500, code: "internal", message: "Something went wrong." };
    interceptNextWrite(phone, (_request, send) => send().then(() => ({ error })));
  },
  restart: ({ phone }) => phone.restart(),
  async crashDuringUpload({ phone }) {
    await new Promise((resolve) => {
      interceptNextWrite(phone, (_request, send) => send().then(resolve).then(suspendForever));
      void phone.reconnect().then(resolve);
    });
    phone.setInterceptor(null);
    await phone.restart();
  },
  async renewSession({ phone, simulation }) {
    await phone.endSession();
    await phone.signIn(simulation.account);
  },
} satisfies Record<string, (input: StepInput) => unknown>;

type StepName = keyof typeof STEPS;
export type Step = { name: StepName; phoneIndex: number; index: number };

/** Steps that are not listed have the weight 2. */
const STEP_WEIGHTS: Partial<Record<StepName, number>> = {
  editDraft: 10,
  reconnect: 6,
  saveNote: 4,
  undoMerge: 4,
  renamePatient: 4,
  extendPatientNotes: 4,
  loseUploadResponse: 4,
  deletePatientElsewhere: 1,
  issueDraft: 1,
};

export function createStepArbitrary(excludedNames: StepName[] = []): fc.Arbitrary<Step> {
  const names = (Object.keys(STEPS) as StepName[]).filter((name) => !excludedNames.includes(name));
  return fc.record({
    name: fc.oneof(
      ...names.map((name) => ({ arbitrary: fc.constant(name), weight: STEP_WEIGHTS[name] ?? 2 })),
    ),
    phoneIndex: fc.nat(1),
    index: fc.nat(11),
  });
}

export async function runSteps(simulation: Simulation, phones: SimulatedPhone[], steps: Step[]) {
  for (const [stepIndex, { name, phoneIndex, index }] of steps.entries()) {
    try {
      await STEPS[name]({
        simulation,
        phone: phones[phoneIndex]!,
        text: `<${name}${stepIndex}>`,
        index,
      });
    } catch (error) {
      // A screen shows the API's error in place of a success, so nothing counts as saved.
      if (!isRequestError(error)) throw error;
    }
  }
}
