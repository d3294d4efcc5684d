import { randomUUID } from "node:crypto";
import { startServer, type RunningServer, type ServerOptions } from "../app/server";
import { readSettings } from "../settings";
import { signInByEmail, type TestClient } from "./client";
import { TestClock } from "./clock";
import { ScriptedStylist } from "./scriptedStylist";
import { createTestStorage, type TestStorage } from "./storage";

export type TestServerOptions = Partial<Omit<ServerOptions, "settings" | "now">> & {
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  demo?: boolean;
  /** Given storage outlives the server. */
  storage?: TestStorage;
};

export type TestServer = RunningServer & {
  /** Plays the models, unless a `stylist` was given. */
  script: ScriptedStylist;
  clock: TestClock;
  /** The last code sent to the address. */
  codeFor(email: string): string;
  /** With no address, a new user. */
  signIn(email?: string): Promise<TestClient>;
};

export const newEmail = (): string => `${randomUUID()}@example.com`;

/** Rate limits are out of the way unless a test sets RATE_LIMIT_SCALE itself. */
export const TEST_ENV = { PORT: "0", RATE_LIMIT_SCALE: "1000" };

/** The real backend in demo mode, on a free port, with empty storage. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env, demo = true, storage: givenStorage, ...overrides } = options;
  const storage = givenStorage ?? (await createTestStorage({ warm: true }));
  const script = new ScriptedStylist();
  const clock = new TestClock();
  const codes = new Map<string, string>();
  const server = await startServer({
    sendCode: async (email, code) => void codes.set(email, code),
    ...overrides,
    stylist: overrides.stylist ?? script,
    settings: readSettings({ ...TEST_ENV, ...storage.env, ...env }, demo),
    now: clock.now,
  });
  function codeFor(email: string): string {
    const code = codes.get(email.trim().toLowerCase());
    if (!code) throw new Error(`No code was sent to ${email}`);
    return code;
  }
  return {
    ...server,
    script,
    clock,
    codeFor,
    signIn: (email = newEmail()) => signInByEmail(server.url, email, codeFor),
    async close() {
      await server.close();
      if (!givenStorage) await storage.remove();
    },
  };
}
