import { ApiError } from "@/services/api/apiError";
import type { HttpRequest, HttpResponse, Transport } from "@/services/api/transport";

/** Stands between a phone and its server. `forwardRequest` reaches the server. */
export type Interceptor = (
  forwardRequest: () => Promise<HttpResponse>,
  request: HttpRequest,
) => Promise<HttpResponse>;

export const dropRequest: Interceptor = () => Promise.reject(new ApiError("request was lost"));

export const dropResponse: Interceptor = async (forwardRequest) => {
  await forwardRequest();
  throw new ApiError("response was lost");
};

export const timeOutRequest: Interceptor = () =>
  Promise.reject(new ApiError("request timed out", null, { failureCause: "timeout" }));

/** Responds as the API does with an error. */
export function respondWith(status: number, retryAfter?: string): Interceptor {
  return async () => ({ status, retryAfter, body: { detail: "simulated error" } });
}

/** Responds as a proxy or a captive portal does. */
export function respondWithHtml(status: number): Interceptor {
  return async () => ({ status, body: "<html></html>" });
}

/** Runs `action` after the server has handled the request and before the phone has the response. */
export function runInFlight(action: () => unknown): Interceptor {
  return async (forwardRequest) => {
    const response = await forwardRequest();
    await action();
    return response;
  };
}

export interface Network {
  requests: HttpRequest[];
  /** Returns "METHOD /url" of each request that starts with `prefix`. */
  listRoutes: (prefix?: string) => string[];
  /** Applies `interceptor` to the next `count` requests whose route starts with `prefix`. */
  intercept: (prefix: string, interceptor: Interceptor, count?: number) => void;
  clearInterceptors: () => void;
  transport: Transport;
}

export function createNetwork(server: Transport): Network {
  const requests: HttpRequest[] = [];
  let rules: { prefix: string; interceptor: Interceptor; count: number }[] = [];
  const getRoute = ({ method, url }: HttpRequest): string => `${method} ${url}`;
  return {
    requests,
    listRoutes: (prefix = "") => requests.map(getRoute).filter((route) => route.startsWith(prefix)),
    intercept: (prefix, interceptor, count = Infinity) =>
      void rules.push({ prefix, interceptor, count }),
    clearInterceptors: () => {
      rules = [];
    },
    transport: (request) => {
      requests.push(request);
      const rule = rules.find(
        ({ prefix, count }) => count > 0 && getRoute(request).startsWith(prefix),
      );
      if (!rule) return server(request);
      rule.count -= 1;
      return rule.interceptor(() => server(request), request);
    },
  };
}
