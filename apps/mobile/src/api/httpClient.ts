import { errorBodySchema } from "@rubrica/clinical/common";
import { AxiosError, create, isAxiosError } from "axios";
import { t } from "i18next";
import { getLanguage } from "../i18n/language";
import type { RequestError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpRequest = {
  url: string;
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  params?: Record<string, string | number | boolean | null | undefined>;
  /** JSON, or an ArrayBuffer together with `contentType`. */
  body?: unknown;
  contentType?: string;
  idempotencyKey?: string;
};

export type HttpResult = { data: unknown; error?: undefined } | { error: RequestError };

export type HttpClient = (request: HttpRequest, token: string | null) => Promise<HttpResult>;

function toRequestError({ response, code }: AxiosError): RequestError {
  const errorBody = errorBodySchema.safeParse(response?.data);
  if (response && (errorBody.success || response.status >= 500)) {
    const retryAfterSeconds = Number(response.headers["retry-after"]) || undefined;
    // A 5xx response that a proxy wrote has no such body.
    const body = errorBody.data ?? { code: "internal", message: t("errors.server") };
    return { ...body, status: response.status, retryAfterSeconds };
  }

  // Any other response came from a captive portal or the like, not from the API.
  return code === AxiosError.ETIMEDOUT
    ? { status: null, code: "timeout", message: t("errors.timeout") }
    : { status: null, code: "unreachable", message: t("errors.unreachable") };
}

export function createHttpClient(apiUrl: string): HttpClient {
  const axios = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Strict parsing rejects a 200 that holds a captive portal's HTML.
    responseType: "json",
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });

  return async ({ url, method, params, body, contentType, idempotencyKey }, token) => {
    try {
      const { data } = await axios.request<unknown>({
        url,
        method,
        params,
        data: body,
        headers: {
          "Accept-Language": getLanguage(),
          Authorization: token && `Bearer ${token}`,
          "Content-Type": contentType,
          "Idempotency-Key": idempotencyKey,
        },
      });
      return { data };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return { error: toRequestError(error) };
    }
  };
}
