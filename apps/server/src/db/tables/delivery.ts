import type { Delivery, SendProblem, ThirdPartyLabel } from "@rubrica/clinical/deliveries";
import type { Generated } from "kysely";
import type { DeliveryErrorType } from "../../common/deliveryErrors";

export type DeliveryTables = {
  /** One row for each document of each message. */
  deliveries: {
    professional_id: string;
    id: string;
    document_id: string;
    /** 0 for the first send. The channels of one request share an index. */
    send_index: number;
    /** The `id` of the message's first row. */
    message_id: string;
    /** The document's position in its message. */
    document_index: Generated<number>;
    document_count: Generated<number>;
    channel: Delivery["channel"];
    /** Empty for a shared link. */
    destination: string;
    status: Generated<Delivery["status"]>;
    failure_reason: Delivery["failureReason"];
    error_type: DeliveryErrorType | null;
    /** The provider's own text. */
    error: string | null;
    /** The link that shows every document of the message. */
    link_hash: Buffer;
    /** The link that shows this document alone. */
    own_link_hash: Buffer | null;
    own_link_label: ThirdPartyLabel | null;
    link_status: Generated<Delivery["linkStatus"]>;
    wrong_answer_count: Generated<number>;
    next_attempt_at: Generated<Date>;
    first_attempt_at: Date | null;
    /** When a worker started sending. Null while the delivery waits for an attempt. */
    claimed_at: Date | null;
    opened_at: Date | null;
    created_at: Date;
    /** When it was last queued, delivered, failed, first opened or locked. */
    last_event_at: Date;
  };
  /** One row for each document that its patient cannot open. It is deleted once that is resolved. */
  send_problems: {
    professional_id: string;
    document_id: string;
    delivery_id: string;
    type: SendProblem;
    occurred_at: Date;
    /** Hides the problem from the worklist. The document's row stays marked. */
    dismissed_at: Date | null;
  };
  document_pdfs: { professional_id: string; document_id: string; file_id: string };
  /** One row for each session, so that a sign-out deletes the device's token. */
  push_tokens: {
    professional_id: string;
    session_id: string;
    token: string;
    platform: string;
    updated_at: Date;
  };
};
