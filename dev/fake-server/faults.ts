import { boolean, number, object, type InferType } from "yup";

/** `GET` returns the current faults, and `PUT` replaces them. */
export const FAULTS_PATH = "/control/faults";

/** Faults apply to every API request. An empty object means none. */
export const faultsSchema = object({
  /** Respond with this status, without handling the request. */
  status: number().integer().min(200).max(599),
  /** Wait this long before handling the request. */
  delayMs: number().integer().min(0),
  /** Handle the request, then close the connection without a response. */
  dropsResponse: boolean(),
});

export type Faults = InferType<typeof faultsSchema>;
