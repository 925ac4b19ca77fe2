import type { Severity } from "@rubrica/clinical/alerts";
import type { Generated } from "kysely";

export type DecisionSupportTables = {
  interaction_rules: {
    id: Generated<string>;
    ingredient_a: string;
    ingredient_b: string;
    severity: Severity;
    message: string;
    message_pt_br: string;
  };
  drug_info_cache: {
    name: string;
    cid: number;
    formula: string | null;
    weight: string | null;
    iupac_name: string | null;
    fetched_at: Date;
  };
  drug_synonym_cache: { name: string; synonyms: string[]; fetched_at: Date };
};
