import type { DrugFacts } from "@rubrica/clinical/drugs";

/** Both methods resolve to null for an unknown name and on any failure. They never reject. */
export type DrugFactsSource = {
  fetchFacts(drugName: string, signal?: AbortSignal): Promise<DrugFacts | null>;
  /** The most relevant synonyms come first. */
  fetchSynonyms(drugName: string, signal?: AbortSignal): Promise<string[] | null>;
};
