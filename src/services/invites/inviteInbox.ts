import { inviteIn, type Invite } from "@outfit-rating/contract";
import type { SessionStore } from "../session";
import { entries } from "../store/entries";
import type { LocalStore } from "../store/localStore";
import { watchOpenedLinks } from "./openedLinks";

/** Holds the invite of a friend's link through sign-in and restarts. */
export type InviteInbox = {
  current(): Invite | undefined;
  /** Forgets the code once it is redeemed. */
  dropCode(): void;
  /** Forgets the score and the occasion once a check has answered them. */
  dropChallenge(): void;
  dismiss(): void;
  subscribe(listener: () => void): () => void;
};

export function createInviteInbox(store: LocalStore, session: SessionStore): InviteInbox {
  const listeners = new Set<() => void>();
  let current = store.read(entries.invite);

  function keep(invite: Invite): void {
    current = Object.values(invite).some((part) => part !== undefined) ? invite : undefined;
    void (current ? store.write(entries.invite, current) : store.remove([entries.invite.key]));
    listeners.forEach((listener) => listener());
  }

  // Signing in or out empties the store.
  session.subscribe(() => current && keep(current));

  watchOpenedLinks((url) => {
    const invite = inviteIn(url);
    // A link to the app alone must not cost the code of an earlier one.
    if (invite) keep({ ...invite, code: invite.code ?? current?.code });
  });

  return {
    current: () => current,
    dropCode: () => keep({ ...current, code: undefined }),
    dropChallenge: () => current && keep({ code: current.code }),
    dismiss: () => keep({}),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
