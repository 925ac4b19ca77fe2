import type { Channel, Delivery } from "@rubrica/clinical/deliveries";
import type { Generated } from "kysely";
import type { DeliveryErrorType } from "../../common/deliveryErrors";

export type DeliveryTables = {
  deliveries: {
    professional_id: string;
    id: string;
    document_id: string;
    /** 0 for the first send. The channels of one request share an index. */
    send_index: number;
    channel: Channel;
    destination: string;
    status: Generated<Delivery["status"]>;
    failure_reason: Delivery["failureReason"];
    error_type: DeliveryErrorType | null;
    /** The provider's own text. */
    error: string | null;
    link_hash: Buffer;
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
