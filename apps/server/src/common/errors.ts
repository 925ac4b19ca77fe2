import {
  createLocalized,
  localizeFieldErrors,
  type ErrorBody,
  type Language,
  type Localized,
  type LocalizedFieldErrors,
} from "@rubrica/clinical/common";
import { NOT_FOUND_MESSAGES, STALE_REVISION_MESSAGES } from "./recordMessages";

type LocalizedErrorBody = Omit<ErrorBody, "message" | "fields"> & {
  message: Localized;
  fields?: LocalizedFieldErrors;
};

/** An expected refusal. `body.message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: LocalizedErrorBody,
  ) {
    super(body.message.en);
  }

  localizeBody(language: Language): ErrorBody {
    const { message, fields } = this.body;
    return {
      ...this.body,
      message: message[language],
      fields: fields && localizeFieldErrors(fields, language),
    };
  }
}

export function createSignedOutError(): ApiError {
  return new ApiError(401, {
    code: "signed_out",
    message: {
      en: "You are signed out. Sign in again.",
      "pt-BR": "Sua sessão foi encerrada. Entre de novo.",
    },
  });
}

export function createNotFoundError(recordType: keyof typeof NOT_FOUND_MESSAGES): ApiError {
  return new ApiError(404, { code: "not_found", message: NOT_FOUND_MESSAGES[recordType] });
}

export function createConflictError(code: string, message: Localized): ApiError {
  return new ApiError(409, { code, message });
}

export function createStaleRevisionError(
  recordType: keyof typeof STALE_REVISION_MESSAGES,
): ApiError {
  return createConflictError("stale_revision", STALE_REVISION_MESSAGES[recordType]);
}

/** For a limit on concurrent work, which `reason` names. The same request can succeed later. */
export function createBusyError(reason: Localized): ApiError {
  const message = {
    en: `${reason.en} Try again in a moment.`,
    "pt-BR": `${reason["pt-BR"]} Tente de novo em instantes.`,
  };
  return new ApiError(429, { code: "busy", message });
}

export function createValidationError(fields: LocalizedFieldErrors): ApiError {
  const message = createLocalized((language) =>
    [...new Set(Object.values(localizeFieldErrors(fields, language)))].join(" "),
  );
  return new ApiError(422, { code: "invalid", message, fields });
}
