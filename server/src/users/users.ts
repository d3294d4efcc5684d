import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { users, type UserRow } from "../db/schema";
import { signedOut } from "../http/errors";

/**
 * Runs `work` in a transaction that holds the user's row. Whatever changes a user's quota, history or photos goes
 * through here, so such changes happen one at a time, across all servers. No transaction locks two users.
 */
export const withUserLock = <Result>(
  db: Db,
  userId: string,
  work: (tx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
    if (!user) throw signedOut();
    return work(tx, user);
  });

export async function updateUser(db: Db, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id))
    .returning();
  if (!user) throw signedOut();
  return user;
}
