import { drugRulesSchema } from "@rubrica/clinical/alerts";
import { createPageSchema } from "@rubrica/clinical/common";
import { dentalChartSchema, procedureFeeSchema } from "@rubrica/clinical/dentistry";
import { documentListItemSchema, documentSchema } from "@rubrica/clinical/documents";
import { drugFactsReportSchema } from "@rubrica/clinical/drugs";
import { suggestionsSchema } from "@rubrica/clinical/generalDocuments";
import { historyPageSchema, requestAnswersSchema } from "@rubrica/clinical/history";
import { measurementSeriesSchema } from "@rubrica/clinical/measurements";
import { medicineListSchema } from "@rubrica/clinical/medicines";
import { patientSchema } from "@rubrica/clinical/patients";
import { protocolSchema } from "@rubrica/clinical/protocols";
import { replySchema, replySummarySchema } from "@rubrica/clinical/replies";
import { templateSchema } from "@rubrica/clinical/templates";
import { WORKLIST_ITEM_SCHEMAS, worklistCountsSchema } from "@rubrica/clinical/worklist";
import { z } from "zod";
import type { HttpRequest } from "../api/httpClient";
import { UUID_PATTERN, type CachedResponse, type ResponseCache } from "./persistence/responseCache";

/** A schema's defaults complete a response that an earlier release cached. */
const RESPONSE_SCHEMAS: Record<string, z.ZodType> = {
  "/patients": createPageSchema(patientSchema),
  "/patients/:id": patientSchema,
  "/patients/:id/history": historyPageSchema,
  "/patients/:id/measurements": createPageSchema(measurementSeriesSchema),
  "/patients/:id/medications": medicineListSchema,
  "/patients/:id/teeth": dentalChartSchema,
  "/documents": createPageSchema(documentListItemSchema),
  "/documents/:id": documentSchema,
  "/documents/:id/replies": createPageSchema(replySummarySchema),
  "/replies/:id": replySchema,
  "/documents/:id/answers": requestAnswersSchema,
  "/templates": createPageSchema(templateSchema),
  "/protocols": createPageSchema(protocolSchema),
  "/suggestions": suggestionsSchema,
  "/procedure-fees": createPageSchema(procedureFeeSchema),
  "/decision-support/rules": drugRulesSchema,
  "/decision-support/facts": drugFactsReportSchema,
  "/worklist": worklistCountsSchema,
  ...Object.fromEntries(
    Object.entries<z.ZodType>(WORKLIST_ITEM_SCHEMAS).map(([name, itemSchema]) => [
      `/worklist/${name}`,
      createPageSchema(itemSchema),
    ]),
  ),
};

export function getCacheKey(url: string, params: HttpRequest["params"] = {}): string {
  return `${url} ${JSON.stringify(params)}`;
}

/** A response that its route's schema refuses is a cache miss, so that it cannot crash a screen. */
export async function readCachedResponse(
  cache: ResponseCache,
  { url, params }: HttpRequest,
): Promise<CachedResponse | undefined> {
  const response = await cache.readResponse(getCacheKey(url, params));
  if (!response) return undefined;
  const schema = RESPONSE_SCHEMAS[url.replace(UUID_PATTERN, ":id")] ?? z.unknown();
  const { success, data } = schema.safeParse(response.data);
  return success ? { ...response, data } : undefined;
}
