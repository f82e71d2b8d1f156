const ACT_WARNING = /not wrapped in act\(/;
const TEST_FILE_FRAME = /\.test\.tsx?:\d+/;

/**
 * Screen tests run the whole app, whose queries, timers and sync also update it while a test awaits
 * something else, such as the database. No act() can enclose those updates, so their warnings are
 * dropped. An update that a test causes itself has the test's file in its stack, and still warns.
 */
export function filterActWarnings(): void {
  const logError = console.error;
  console.error = (...args: unknown[]) => {
    const isAppUpdate =
      ACT_WARNING.test(String(args[0])) && !TEST_FILE_FRAME.test(String(new Error().stack));
    if (!isAppUpdate) logError(...args);
  };
}
