export type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export type ApiResponse<Body> = { status: number; body: Body; headers: Record<string, unknown> };

export type Transport = (request: {
  method: HttpMethod;
  url: string;
  body?: object;
  headers: Record<string, string>;
}) => Promise<ApiResponse<unknown>>;

/** The shorthand methods resolve to the response body, and throw unless the status is 2xx. */
export type ApiClient = {
  request<Body>(
    method: HttpMethod,
    url: string,
    body?: object,
    headers?: Record<string, string>,
  ): Promise<ApiResponse<Body>>;
  get<Body>(url: string): Promise<Body>;
  post<Body>(url: string, body?: object): Promise<Body>;
  put<Body>(url: string, body: object): Promise<Body>;
  patch<Body>(url: string, body: object): Promise<Body>;
  delete<Body>(url: string): Promise<Body>;
};

export type TestAccount = ApiClient & {
  id: string;
  name: string;
  email: string;
  password: string;
  pin: string;
  token: string;
};

export function decodeBody(content: Buffer, contentType: unknown): unknown {
  if (/^text\/|ndjson/.test(String(contentType))) return content.toString();
  const isJson = String(contentType).includes("json") && content.length > 0;
  return isJson ? JSON.parse(content.toString()) : content;
}

export function createFetchTransport(
  baseUrl: string,
  defaultHeaders: Record<string, string> = {},
): Transport {
  return async ({ method, url, body, headers }) => {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(baseUrl + url, {
      method,
      headers: {
        ...(isJson && { "content-type": "application/json" }),
        ...defaultHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as Uint8Array<ArrayBuffer> | undefined),
    });
    const content = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: decodeBody(content, response.headers.get("content-type")),
    };
  };
}

export function createApiClient(transport: Transport, token?: string): ApiClient {
  async function sendRequest<Body>(method: HttpMethod, url: string, body?: object, headers = {}) {
    const authorization: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
    return (await transport({
      method,
      url,
      body,
      headers: { ...authorization, ...headers },
    })) as ApiResponse<Body>;
  }

  async function requestSuccessfully<Body>(method: HttpMethod, url: string, body?: object) {
    const response = await sendRequest<Body>(method, url, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${url} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }

  return {
    request: sendRequest,
    get: (url) => requestSuccessfully("GET", url),
    post: (url, body) => requestSuccessfully("POST", url, body),
    put: (url, body) => requestSuccessfully("PUT", url, body),
    patch: (url, body) => requestSuccessfully("PATCH", url, body),
    delete: (url) => requestSuccessfully("DELETE", url),
  };
}

/** A copy of `client` that sends `language` as `Accept-Language` with every request. */
export function addAcceptLanguage<Client extends ApiClient>(
  client: Client,
  language: string,
): Client {
  const transport: Transport = ({ method, url, body, headers }) =>
    client.request(method, url, body, { "accept-language": language, ...headers });
  return { ...client, ...createApiClient(transport) };
}
