/** `operation` names what failed. It is a constant, never user text. */
export type ReportError = (operation: string, error: unknown) => void;

const MAX_CAUSE_DEPTH = 3;
const STACK_FRAME_PATTERN = /^\s+at /;

/** A stack starts with the message, whose lines can resemble frames. */
function listStackFrames({ stack = "", message }: Error): string[] {
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  const lines = stack.slice(messageIndex + message.length).split("\n");
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line));
}

function listErrorLines(error: unknown, depth = 0): string[] {
  if (!(error instanceof Error)) return [`a value of type ${typeof error}`];
  const heading = [error.constructor.name];
  if ("code" in error) heading.push(`code=${String(error.code)}`);
  if ("status" in error) heading.push(`status=${String(error.status)}`);
  const lines = [heading.join(" "), ...listStackFrames(error)];
  if (error.cause === undefined || depth === MAX_CAUSE_DEPTH) return lines;
  return [...lines, "caused by", ...listErrorLines(error.cause, depth + 1)];
}

/**
 * Writes the class, code, HTTP status and stack frames of `error` and its causes to the device log.
 * Messages are omitted, because libraries quote their input in them: Drizzle a query's parameters,
 * yup the rejected value, `JSON.parse` its text.
 */
export const reportErrorToDeviceLog: ReportError = (operation, error) => {
  // An iOS release build discards every lower log level.
  console.error(`${operation} failed: ${listErrorLines(error).join("\n")}`);
};
