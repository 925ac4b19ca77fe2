import type { DrugFactsSource } from "../apps/server/src/decisionSupport/drugFactsSource";

export const recordedDrugFacts: DrugFactsSource = {};
