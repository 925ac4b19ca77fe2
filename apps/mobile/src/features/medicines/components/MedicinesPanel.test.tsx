import { randomUUID } from "node:crypto";
import { screen, userEvent } from "@testing-library/react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { UNREACHABLE } from "../../../../../../test/support/appFakes";
import {
  buildAction,
  buildPrescription,
  deriveList,
} from "../../../../../../test/support/medicineHistory";
import type { HttpClient } from "../../../api/httpClient";
import { CurrentMedicinesCard } from "./CurrentMedicinesCard";
import { MedicinesPanel } from "./MedicinesPanel";

const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };

const patient = { id: randomUUID(), allergies: ["penicillin"] };
const prescription = buildPrescription("2020-03-01", LOSARTAN, { drugName: "Amoxicillin" });
const list = deriveList("2020-03-05", [prescription], patient.allergies);
const httpClient: HttpClient = async () => ({ data: list });
const summaryCard = <CurrentMedicinesCard patient={patient} onShowAll={() => {}} />;

test("a screen reader gets each row of the chart as text", async () => {
  await renderInApp(<MedicinesPanel patient={patient} />, { httpClient });

  const name = "Losartan. From 1 Mar 2020: 50 mg, 1 tablet, Once a day; continuous use";
  expect(await screen.findByRole("img", { name })).toBeOnTheScreen();
});

test("the summary shows the instructions that restrict a dose", async () => {
  const methotrexate = {
    drugName: "Methotrexate",
    continuousUse: true,
    instructions: "Saturdays only",
  };
  const data = deriveList("2020-03-05", [buildPrescription("2020-03-01", methotrexate)]);
  await renderInApp(summaryCard, { httpClient: async () => ({ data }) });

  expect(await screen.findByText("Saturdays only")).toBeVisible();
});

test("a second tap after a failure repeats the same action id", async () => {
  const requestBodies: unknown[] = [];
  await renderInApp(<MedicinesPanel patient={patient} />, {
    httpClient: async ({ method, body }) => {
      if (method !== "POST") return { data: list };
      requestBodies.push(body);
      return UNREACHABLE;
    },
  });

  const query = { name: "Mark Amoxicillin as finished", disabled: false };
  await userEvent.press(await screen.findByRole("button", query));
  await userEvent.press(await screen.findByRole("button", query));

  expect(requestBodies).toEqual([requestBodies[0], requestBodies[0]]);
});

test("the summary flags an allergy to a medicine with no stated duration", async () => {
  await renderInApp(summaryCard, { httpClient });

  expect(await screen.findByText("Matches an allergy")).toBeOnTheScreen();
});

test("the summary dates a list from an earlier day", async () => {
  await renderInApp(summaryCard, { httpClient });

  expect(await screen.findByText("As of 5 Mar 2020")).toBeOnTheScreen();
});

test("the summary says why a medicine was stopped", async () => {
  const stop = buildAction("2020-03-04", prescription, { reason: "ineffective" });
  await renderInApp(summaryCard, {
    httpClient: async () => ({ data: deriveList("2020-03-05", [prescription, stop]) }),
  });

  expect(await screen.findByText("Losartan · Not effective")).toBeOnTheScreen();
});

test("the summary keeps a reaction to a medicine that was prescribed again", async () => {
  const events = [
    prescription,
    buildAction("2020-03-02", prescription, { note: "dizziness" }),
    buildPrescription("2020-03-04", LOSARTAN),
  ];
  await renderInApp(summaryCard, {
    httpClient: async () => ({ data: deriveList("2020-03-05", events) }),
  });

  expect(await screen.findByText("Losartan · Adverse reaction (dizziness)")).toBeOnTheScreen();
});

test("a renewed medicine dates from its first prescription", async () => {
  const events = [prescription, buildPrescription("2020-06-01", LOSARTAN)];
  await renderInApp(<MedicinesPanel patient={patient} />, {
    httpClient: async () => ({ data: deriveList("2020-06-05", events) }),
  });

  expect(await screen.findByText("On this dose since 1 Mar 2020")).toBeOnTheScreen();
});

test("a taper's row shows today's step and the last day", async () => {
  const steps = ["40 mg", "20 mg", "10 mg"].map((strength, index) => ({
    drugName: "Prednisone",
    strength,
    durationDays: 5,
    followsPrevious: index > 0,
  }));
  const data = deriveList("2020-03-07", [buildPrescription("2020-03-01", ...steps)]);
  await renderInApp(summaryCard, { httpClient: async () => ({ data }) });

  expect(await screen.findByText("Step 2 of 3 · until 15 Mar 2020")).toBeOnTheScreen();
  expect(screen.getByText(/^Prednisone 20 mg/)).toBeOnTheScreen();
});

test("a continuous course awaits review beside its unanswered timed renewal", async () => {
  const renewal = buildPrescription("2020-03-04", {
    ...LOSARTAN,
    continuousUse: false,
    durationDays: 14,
  });
  await renderInApp(<MedicinesPanel patient={patient} />, {
    httpClient: async () => ({ data: deriveList("2020-03-05", [prescription, renewal]) }),
  });

  expect(await screen.findByText("Awaiting review")).toBeOnTheScreen();
});
