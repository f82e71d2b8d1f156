import axios, { AxiosError, isAxiosError } from "axios";

import { ApiError } from "./apiError";

export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "DELETE";
  /** The path and the query string. */
  url: string;
  body?: unknown;
  accessToken?: string;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body?: unknown;
  retryAfter?: string;
}

/** Resolves for any status. Rejects with an `ApiError` if no response arrives. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

const TIMEOUT_MS = 15_000;

export function createHttpTransport(apiUrl: string, timeoutMs = TIMEOUT_MS): Transport {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: timeoutMs,
    validateStatus: null,
    // Otherwise a timeout has the same code as an aborted connection.
    transitional: { clarifyTimeoutError: true },
  });
  return async ({ method, url, body, accessToken, signal }) => {
    try {
      const { status, data, headers } = await client.request<unknown>({
        method,
        url,
        data: body,
        headers: { Authorization: accessToken && `Bearer ${accessToken}` },
        signal,
      });
      const retryAfter: unknown = headers["retry-after"];
      return {
        status,
        body: data,
        retryAfter: typeof retryAfter === "string" ? retryAfter : undefined,
      };
    } catch (error) {
      const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
      // An AxiosError holds the token and the body, so it is not kept as the cause.
      throw new ApiError(`${method} request got no response: ${String(error)}`, null, {
        failureCause: isTimeout ? "timeout" : "unreachable",
      });
    }
  };
}
