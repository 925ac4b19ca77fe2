// Two phones with the app's real store and outbox, against the real server. `PROPERTY_SEED`
// changes the steps, and `SIMULATION_RUN_COUNT` the number of runs.
import {
  setUpPhoneClient,
  startSignedInPhone,
  type SimulatedPhone,
} from "../../support/simulatedPhone";
import fc from "fast-check";
import { expect, test } from "vitest";
import { isWaitingForPatient } from "../../../apps/mobile/src/features/sync/syncOutbox";
import { listWaitingItems } from "../../support/phoneActions";
import {
  createStepArbitrary,
  runSteps,
  type SavedText,
  type Simulation,
  type Step,
} from "../../support/phoneSimulation";
import { createDraft, createPatient } from "../../support/records";
import { listStoredTexts, type StoredText } from "../../support/storedTexts";
import { createAccount } from "../../support/testAccounts";
import { setUpTestServer } from "../../support/testServer";

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);
const TIMEOUT_MS = RUN_COUNT * 20_000;

const server = setUpTestServer();
const httpClient = setUpPhoneClient(server);

async function startSimulation(): Promise<Simulation> {
  const account = await createAccount(server);
  const patients = [
    await createPatient(account),
    await createPatient(account, { name: "Bruno Costa" }),
  ];
  const drafts = await Promise.all(patients.map(({ id }) => createDraft(account, id)));
  return {
    account,
    patients,
    draftIds: drafts.map(({ id }) => id),
    savedTexts: [],
    erasedTexts: [],
  };
}

/** The restart closes the phone's editor and ends each backoff. */
async function settlePhone(phone: SimulatedPhone): Promise<void> {
  phone.setInterceptor(null);
  await phone.restart();
  await phone.reconnect();
}

function countOccurrences(text: string, storedTexts: StoredText[]): number {
  return (
    storedTexts
      .map((stored) => stored.text)
      .join()
      .split(text).length - 1
  );
}

function expectTextKept({ text, phone }: SavedText, storedTexts: StoredText[]): void {
  const isVisible = listWaitingItems(phone).some((item) => item.text.includes(text));
  expect(countOccurrences(text, storedTexts) > 0 || isVisible, `${text} is kept`).toBe(true);
}

function expectTextNotRepeated({ text, draftId }: SavedText, storedTexts: StoredText[]): void {
  // A draft's conflict copy repeats the text that both versions share.
  if (draftId) return;
  expect(countOccurrences(text, storedTexts), `occurrences of ${text}`).toBeLessThanOrEqual(1);
}

/** A copy is marked, differs from every other document, and follows a true conflict. */
function expectCopyNeeded(
  copy: StoredText,
  storedTexts: StoredText[],
  simulation: Simulation,
): void {
  const otherDocuments = storedTexts.filter(({ id, document }) => document && id !== copy.id);
  expect(copy.document!.conflictCopyAt, `mark of ${copy.text}`).toBeDefined();
  expect(otherDocuments.map(({ text }) => text)).not.toContain(copy.text);

  const { savedTexts, erasedTexts } = simulation;
  const { draftId } = savedTexts.find(({ text }) => copy.text.includes(text))!;
  const authors = new Set(
    savedTexts.filter((saved) => saved.draftId === draftId).map(({ phone }) => phone),
  );
  const wasIssued = otherDocuments.some(({ id, document }) => id === draftId && document!.issuedAt);
  const wasDeleted = erasedTexts.some(({ id }) => id === draftId);
  expect(authors.size > 1 || wasIssued || wasDeleted, `conflict behind ${copy.text}`).toBe(true);
}

function expectOnlyBlockedWork(phone: SimulatedPhone): void {
  const uploadableItems = listWaitingItems(phone).filter(
    ({ item }) =>
      !item.isHeld &&
      item.rejection?.code !== "not_found" &&
      !isWaitingForPatient(phone.getState(), item),
  );
  expect(uploadableItems).toEqual([]);
  expect(phone.getState().outbox.unreadableRecords).toEqual([]);
}

type Outcome = { simulation: Simulation; phones: SimulatedPhone[]; storedTexts: StoredText[] };

async function simulateSteps(steps: Step[]): Promise<Outcome> {
  const simulation = await startSimulation();
  const { account } = simulation;
  const phones = [
    await startSignedInPhone(httpClient, account),
    await startSignedInPhone(httpClient, account),
  ];
  await runSteps(simulation, phones, steps);
  for (const phone of phones) await settlePhone(phone);
  return { simulation, phones, storedTexts: await listStoredTexts(account) };
}

function assertForRandomSteps(
  stepArbitrary: fc.Arbitrary<Step>,
  expectOutcome: (outcome: Outcome) => void,
): Promise<void> {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: "max" });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => expectOutcome(await simulateSteps(steps))),
    { numRuns: RUN_COUNT, unbiased: true },
  );
}

test(
  "every saved text ends on the server once, or stays visible on its phone",
  { timeout: TIMEOUT_MS },
  () =>
    assertForRandomSteps(
      createStepArbitrary(["undoMerge"]),
      ({ simulation, phones, storedTexts }) => {
        const allTexts = [...storedTexts, ...simulation.erasedTexts];
        const copies = storedTexts.filter(
          ({ id, document }) => document && !simulation.draftIds.includes(id),
        );
        for (const savedText of simulation.savedTexts) {
          expectTextKept(savedText, allTexts);
          expectTextNotRepeated(savedText, allTexts);
        }
        for (const copy of copies) expectCopyNeeded(copy, storedTexts, simulation);
        for (const phone of phones) expectOnlyBlockedWork(phone);
      },
    ),
);

// An undo can leave a text in both records, such as notes that were edited while they were one.
test("undoing merges loses no saved text", { timeout: TIMEOUT_MS }, () =>
  assertForRandomSteps(createStepArbitrary(), ({ simulation, phones, storedTexts }) => {
    for (const savedText of simulation.savedTexts)
      expectTextKept(savedText, [...storedTexts, ...simulation.erasedTexts]);
    for (const phone of phones) expectOnlyBlockedWork(phone);
  }),
);
