import { proseSchema } from "@rubrica/clinical/common";
import { z } from "zod";
import { getRetryAfterSeconds } from "../common/retryAfter";
import type { DrugFactsSource } from "./drugFactsSource";

const PROPERTIES_OPERATION = "property/MolecularFormula,MolecularWeight,IUPACName";
const BUSY_STATUS_CODES = [429, 503];
const DEFAULT_PAUSE_SECONDS = 60;
const MAX_PAUSE_SECONDS = 3600;

// A name can match several compounds, best first. PubChem omits a property that it lacks.
const propertiesResponseSchema = z.object({
  PropertyTable: z.object({
    Properties: z.array(
      z.object({
        CID: z.int32().positive(),
        MolecularFormula: proseSchema.optional(),
        MolecularWeight: z.union([proseSchema, z.number()]).optional(),
        IUPACName: proseSchema.optional(),
      }),
    ),
  }),
});

const synonymsResponseSchema = z.object({
  InformationList: z.object({
    Information: z.array(z.object({ Synonym: z.array(proseSchema).optional() })),
  }),
});

export function createPubChemClient(baseUrl: string): DrugFactsSource {
  let earliestRequestTimeMs = 0;

  function pauseRequests(response: Response): void {
    const seconds = getRetryAfterSeconds(response) || DEFAULT_PAUSE_SECONDS;
    earliestRequestTimeMs = performance.now() + Math.min(seconds, MAX_PAUSE_SECONDS) * 1000;
  }

  async function fetchJson(
    drugName: string,
    operation: string,
    signal?: AbortSignal,
  ): Promise<unknown> {
    if (performance.now() < earliestRequestTimeMs) return null;

    const path = `compound/name/${encodeURIComponent(drugName)}/${operation}/JSON`;
    try {
      const response = await fetch(`${baseUrl.replace(/\/+$/, "")}/${path}`, { signal });
      if (response.ok) return await response.json();
      if (BUSY_STATUS_CODES.includes(response.status)) pauseRequests(response);
      await response.body?.cancel();
      return null;
    } catch {
      // A timeout, a network error or a body that is not JSON.
      return null;
    }
  }

  return {
    async fetchFacts(drugName, signal) {
      const json = await fetchJson(drugName, PROPERTIES_OPERATION, signal);
      const compound = propertiesResponseSchema.safeParse(json).data?.PropertyTable.Properties[0];
      if (!compound) return null;
      return {
        cid: compound.CID,
        formula: compound.MolecularFormula ?? null,
        weight: compound.MolecularWeight?.toString() ?? null,
        iupacName: compound.IUPACName ?? null,
      };
    },

    async fetchSynonyms(drugName, signal) {
      const json = await fetchJson(drugName, "synonyms", signal);
      const compound = synonymsResponseSchema.safeParse(json).data?.InformationList.Information[0];
      return compound?.Synonym ?? null;
    },
  };
}
