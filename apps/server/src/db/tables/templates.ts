import type { DocumentBody, ExamItem, PrescriptionItem } from "@rubrica/clinical/documents";
import type { Generated, JSONColumnType } from "kysely";

type NamedRecordColumns = {
  professional_id: string;
  id: string;
  name: string;
  folded_name: string;
  revision: Generated<number>;
  updated_at: Date;
};

export type TemplateTables = {
  templates: NamedRecordColumns & {
    body: JSONColumnType<DocumentBody>;
    is_pinned: Generated<boolean>;
  };
  protocols: NamedRecordColumns & {
    indication: string;
    prescription_items: JSONColumnType<PrescriptionItem[]>;
    exam_items: JSONColumnType<ExamItem[]>;
    /** Ids of `templates` rows or of starter templates. */
    template_ids: string[];
  };
};
