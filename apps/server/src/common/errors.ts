import {
  createLocalized,
  localizeFieldErrors,
  selectText,
  type ErrorBody,
  type Language,
  type Localized,
  type LocalizedFieldErrors,
  type UntranslatedText,
} from "@rubrica/clinical/common";

type LocalizedErrorBody = Omit<ErrorBody, "message" | "fields"> & {
  message: Localized | UntranslatedText;
  fields?: LocalizedFieldErrors;
};

/** An expected refusal. `body.message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: LocalizedErrorBody,
  ) {
    super(selectText(body.message, "en"));
  }

  localizeBody(language: Language): ErrorBody {
    const { message, fields } = this.body;
    return {
      ...this.body,
      message: selectText(message, language),
      fields: fields && localizeFieldErrors(fields, language),
    };
  }
}

export function createSignedOutError(): ApiError {
  return new ApiError(401, { code: "signed_out", message: "You are signed out. Sign in again." });
}

export function createNotFoundError(recordName: string): ApiError {
  return new ApiError(404, { code: "not_found", message: `This ${recordName} was not found.` });
}

export function createConflictError(code: string, message: Localized | UntranslatedText): ApiError {
  return new ApiError(409, { code, message });
}

export function createStaleRevisionError(recordName: string): ApiError {
  return createConflictError("stale_revision", `This ${recordName} was changed on another device.`);
}

/** For a limit on concurrent work, which `reason` names. The same request can succeed later. */
export function createBusyError(reason: string): ApiError {
  return new ApiError(429, { code: "busy", message: `${reason} Try again in a moment.` });
}

export function createValidationError(fields: LocalizedFieldErrors): ApiError {
  const message = createLocalized((language) =>
    [...new Set(Object.values(localizeFieldErrors(fields, language)))].join(" "),
  );
  return new ApiError(422, { code: "invalid", message, fields });
}
