import { errorBodySchema } from "@rubrica/clinical/common";
import { AxiosError, create, isAxiosError } from "axios";
import type { ApiError } from "./errors";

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

export type HttpResult = { data: unknown; error?: undefined } | { error: ApiError };

export type HttpClient = (request: HttpRequest, token: string | null) => Promise<HttpResult>;

function toApiError({ response, code }: AxiosError): ApiError {
  const errorBody = errorBodySchema.safeParse(response?.data);
  if (response && errorBody.success) return { ...errorBody.data, status: response.status };

  // Any other response came from a proxy or a captive portal, not from the API.
  return code === AxiosError.ETIMEDOUT
    ? { status: null, code: "timeout", message: "Rubrica took too long to answer." }
    : {
        status: null,
        code: "unreachable",
        message: "Rubrica cannot be reached. Check your connection.",
      };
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
          Authorization: token && `Bearer ${token}`,
          "Content-Type": contentType,
          "Idempotency-Key": idempotencyKey,
        },
      });
      return { data };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return { error: toApiError(error) };
    }
  };
}
