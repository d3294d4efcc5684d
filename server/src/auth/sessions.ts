import type { Session } from "@outfit-rating/contract";
import { and, eq, lte } from "drizzle-orm";
import { jwtVerify, SignJWT } from "jose";
import { later } from "../calendar";
import { theRow } from "../db/database";
import { sessions, users, type UserRow } from "../db/schema";
import { signedOut } from "../http/errors";
import type { Services } from "../services";

const LIFE = { access: { hours: 1 }, refresh: { days: 90 } };

type TokenKind = keyof typeof LIFE;
type Claims = { sid: string; generation: number };
type Tokens = Omit<Session, "user">;

async function signTokens({ keys, now }: Services, { id, generation }: typeof sessions.$inferSelect): Promise<Tokens> {
  const sign = (kind: TokenKind): Promise<string> =>
    new SignJWT({ sid: id, generation } satisfies Claims)
      .setProtectedHeader({ alg: "HS256" })
      .setAudience(kind)
      .setExpirationTime(later(now(), LIFE[kind]))
      .sign(keys.tokenKey);
  return { accessToken: await sign("access"), refreshToken: await sign("refresh") };
}

const readToken = ({ keys, now }: Services, kind: TokenKind, token: string): Promise<Claims | null> =>
  jwtVerify<Claims>(token, keys.tokenKey, { algorithms: ["HS256"], audience: kind, currentDate: now() }).then(
    ({ payload }) => payload,
    () => null,
  );

export async function startSession(services: Services, userId: string): Promise<Tokens> {
  const expiresAt = later(services.now(), LIFE.refresh);
  return signTokens(services, theRow(await services.db.insert(sessions).values({ userId, expiresAt }).returning()));
}

export async function endSession(services: Services, refreshToken: string): Promise<void> {
  const claims = await readToken(services, "refresh", refreshToken);
  if (claims) await services.db.delete(sessions).where(eq(sessions.id, claims.sid));
}

/**
 * Rotates the refresh token. A token works until its successor is used, so a lost reply signs nobody out.
 * One that turns up after that has been copied, and ends the session.
 */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const claims = await readToken(services, "refresh", refreshToken);
  if (!claims) throw signedOut();
  const generation = claims.generation + 1;
  const [session] = await services.db
    .update(sessions)
    .set({ generation, expiresAt: later(services.now(), LIFE.refresh) })
    .where(and(eq(sessions.id, claims.sid), lte(sessions.generation, generation)))
    .returning();
  if (session) return signTokens(services, session);
  await endSession(services, refreshToken);
  throw signedOut();
}

/** The session is looked up every time, so signing out or deleting the account takes effect at once. */
export async function userOfToken(services: Services, accessToken: string): Promise<UserRow> {
  const claims = await readToken(services, "access", accessToken);
  if (!claims) throw signedOut();
  const [found] = await services.db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, claims.sid));
  if (!found) throw signedOut();
  return found.user;
}
