import { setTimeout as sleep } from "node:timers/promises";
import { proseSchema } from "@rubrica/clinical/common";
import { z } from "zod";
import type { DrugFactsSource } from "./drugFactsSource";

/** Includes the time spent in the queue. */
const TIMEOUT_MS = 3000;
/** PubChem allows five requests a second. */
const REQUEST_INTERVAL_MS = 250;
const MAX_QUEUE_DELAY_MS = 1500;
const MAX_RETRY_AFTER_SECONDS = 300;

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
  let nextRequestTime = 0;

  /** The delay before a request may start, or null when the queue is full. */
  function reserveRequestSlot(): number | null {
    const delayMs = Math.max(0, nextRequestTime - performance.now());
    if (delayMs > MAX_QUEUE_DELAY_MS) return null;
    nextRequestTime = performance.now() + delayMs + REQUEST_INTERVAL_MS;
    return delayMs;
  }

  function applyRetryAfter(response: Response): void {
    const seconds = Math.min(Number(response.headers.get("retry-after")), MAX_RETRY_AFTER_SECONDS);
    if (seconds > 0)
      nextRequestTime = Math.max(nextRequestTime, performance.now() + seconds * 1000);
  }

  async function fetchJson(drugName: string, operation: string): Promise<unknown> {
    const delayMs = reserveRequestSlot();
    if (delayMs === null) return null;

    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const path = `compound/name/${encodeURIComponent(drugName)}/${operation}/JSON`;
    try {
      await sleep(delayMs);
      const response = await fetch(`${baseUrl.replace(/\/+$/, "")}/${path}`, { signal });
      if (response.ok) return await response.json();
      applyRetryAfter(response);
      await response.body?.cancel();
      return null;
    } catch {
      // A timeout, a network error or a body that is not JSON.
      return null;
    }
  }

  return {
    async fetchFacts(drugName) {
      const json = await fetchJson(drugName, "property/MolecularFormula,MolecularWeight,IUPACName");
      const compound = propertiesResponseSchema.safeParse(json).data?.PropertyTable.Properties[0];
      if (!compound) return null;
      return {
        cid: compound.CID,
        formula: compound.MolecularFormula ?? null,
        weight: compound.MolecularWeight?.toString() ?? null,
        iupacName: compound.IUPACName ?? null,
      };
    },

    async fetchSynonyms(drugName) {
      const json = await fetchJson(drugName, "synonyms");
      const compound = synonymsResponseSchema.safeParse(json).data?.InformationList.Information[0];
      return compound?.Synonym ?? null;
    },
  };
}
