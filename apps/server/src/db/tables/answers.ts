import type { Generated, GeneratedAlways } from "kysely";

export type AnswerTables = {
  /** A cancelled request has no row, and neither has one that was old when tracking began. */
  answer_requests: {
    professional_id: string;
    document_id: string;
    patient_id: string;
    issued_at: Date;
    /** False after "No answer expected". */
    is_expected: Generated<boolean>;
    /** True while an answer to this request, or to a version that it replaces, stands. */
    is_answered: Generated<boolean>;
    is_awaited: GeneratedAlways<boolean>;
  };
};
