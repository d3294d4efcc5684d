import type { Session } from "@outfit-rating/contract";
import type { DataCache } from "./store/dataCache";
import { entries, type Tokens } from "./store/entries";
import type { LocalStore } from "./store/localStore";

export type SessionStore = {
  tokens(): Tokens | undefined;
  /** Fires when the current session ends, so that no late reply reaches the next account. */
  ended(): AbortSignal;
  begin(session: Session): Promise<void>;
  renew(tokens: Tokens): Promise<void>;
  /** Signs out on this device and erases what the account left on it. */
  end(why?: { expired: boolean }): Promise<void>;
  /** Whether it was the server that ended the last session. */
  hasExpired(): boolean;
  /** Calls `listener` after each sign-in and sign-out. */
  subscribe(listener: () => void): () => void;
};

export function createSessionStore(store: LocalStore, cache: DataCache): SessionStore {
  const listeners = new Set<() => void>();
  const announce = (): void => listeners.forEach((listener) => listener());
  const renew = ({ accessToken, refreshToken }: Tokens): Promise<void> =>
    store.write(entries.tokens, { accessToken, refreshToken });
  let lifetime = new AbortController();
  let hasExpired = false;

  return {
    tokens: () => store.read(entries.tokens),
    ended: () => lifetime.signal,
    hasExpired: () => hasExpired,
    renew,
    async begin(session) {
      // A sign-out that was cut short may have left some of the last account behind.
      await cache.erase();
      cache.put(entries.me, session.user);
      await renew(session);
      announce();
    },
    async end(why) {
      hasExpired = why?.expired ?? false;
      lifetime.abort();
      lifetime = new AbortController();
      const erased = cache.erase();
      announce();
      await erased;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
