import type { FailureReason } from "@rubrica/clinical/deliveries";
import type { DeliveryErrorType } from "../common/deliveryErrors";

type SendErrorDetails = {
  reason: FailureReason;
  /** Selects the sentence that a reader sees around `message`. */
  errorType?: DeliveryErrorType;
  /** The SMTP reply code, HTTP status or system error code. Unlike `message`, it is safe to log. */
  code?: string | number;
  retryAfterSeconds?: number;
};

/** A message that its provider did not accept. `message` is the provider's error. */
export class SendError extends Error {
  constructor(
    message: string,
    readonly details: SendErrorDetails,
  ) {
    super(message);
  }
}
