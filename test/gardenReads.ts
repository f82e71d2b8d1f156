import { createFakePlatform } from "./fakes/fakePlatform";
import { createPhone, type PhoneFixture } from "./renderApp";

/** Returns a phone that calls `onGardenRead`, and waits for it, before each garden query. */
export async function createPhoneWithGardenHook(
  onGardenRead: () => Promise<void>,
): Promise<PhoneFixture> {
  const connection = await createFakePlatform().openConnection();
  return createPhone({
    openConnection: async () => ({
      ...connection,
      executeStatement: async (sql, parameters) => {
        if (sql.includes("latest_check")) await onGardenRead();
        return connection.executeStatement(sql, parameters);
      },
    }),
  });
}
