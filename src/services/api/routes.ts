import type { paths } from "./generated/schema";
import type { HttpRequest } from "./transport";

type Method = HttpRequest["method"];

interface JsonContent<Body> {
  content: { "application/json": Body };
}

/** The parameters and the body that the OpenAPI file declares for an operation. */
type RequestValues<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, "header" | "cookie"> &
      (Operation extends { requestBody: JsonContent<infer Body> } ? { body: Body } : unknown)
  : never;

type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : undefined;

/** `Body` is the type of the success response, and undefined for a 204. */
export interface RouteRequest<Body> extends HttpRequest {
  /** Never set; it only carries the type. */
  responseType?: (body: Body) => Body;
}

interface UntypedValues {
  path?: { id: string };
  query?: Record<string, number | string | string[]>;
  body?: unknown;
}

/** Compiles only for a method, a path and values that the generated `paths` declare. */
export function buildRequest<Verb extends Method, Path extends keyof paths>(
  method: Verb,
  template: Path,
  values: RequestValues<paths[Path][Lowercase<Verb>]>,
): RouteRequest<ResponseBody<paths[Path][Lowercase<Verb>]>>;
export function buildRequest(
  method: Method,
  template: string,
  { path, query = {}, body }: UntypedValues,
): HttpRequest {
  const pathname = path ? template.replace("{id}", path.id) : template;
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeURIComponent(item)}`))
    .join("&");
  return { method, url: queryString ? `${pathname}?${queryString}` : pathname, body };
}
