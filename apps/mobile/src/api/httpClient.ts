import { errorBodySchema } from "@rubrica/clinical/common";
import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from "axios";
import { fromByteArray } from "base64-js";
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
  timeoutMs?: number;
  /** Receives the fraction of `body` that has been sent. */
  onUploadProgress?: (fraction: number) => void;
  /** The response is an image, and resolves to its data URI. */
  expectsImage?: boolean;
};

export type HttpResult = { data: unknown; error?: undefined } | { error: RequestError };

export type HttpClient = (request: HttpRequest, token: string | null) => Promise<HttpResult>;

const IMAGE_RESPONSE_CONFIG: AxiosRequestConfig = {
  responseType: "arraybuffer",
  transformResponse(body: ArrayBuffer, headers): unknown {
    const mediaType = String(headers["content-type"]);
    if (mediaType.startsWith("image/"))
      return `data:${mediaType};base64,${fromByteArray(new Uint8Array(body))}`;
    if (mediaType.startsWith("application/json")) return JSON.parse(new TextDecoder().decode(body));
    throw new AxiosError(`Expected an image or a JSON error, got ${mediaType}`);
  },
};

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

  return async (request, token) => {
    const { url, method, params, body, contentType, idempotencyKey, onUploadProgress } = request;
    try {
      const { data } = await axios.request<unknown>({
        ...(request.expectsImage && IMAGE_RESPONSE_CONFIG),
        url,
        method,
        params,
        data: body,
        timeout: request.timeoutMs,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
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
