import type { Localized } from "../../common";

/**
 * `terms` are comma-separated: the name that is suggested, then what else finds it. A procedure's
 * code is that of the state that it leaves. A "frequent" row leads among equal matches.
 */
export type CatalogRow = [icdCode: string | null, terms: Localized, frequency?: "frequent"];
