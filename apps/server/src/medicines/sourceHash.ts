import { randomUUID } from "node:crypto";

/**
 * Identifies the code and the drug list that derived a stored list. The build fills it in; see
 * tsdown.config.ts. A server that runs from its sources trusts only the lists that it stored itself.
 */
export const SOURCE_HASH = process.env.RUBRICA_SOURCE_HASH ?? randomUUID();
