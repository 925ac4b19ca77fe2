import type { DrugFactsSource } from "./drugFactsSource";

export function createPubChemClient(baseUrl: string): DrugFactsSource {
  return { baseUrl };
}
