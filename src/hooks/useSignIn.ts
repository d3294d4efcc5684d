import { emailSchema, signInCodeSchema, type IdentityProvider } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { v4 as uuid } from "uuid";
import { useServices } from "../contexts/ServicesContext";
import { AppError, validated } from "../services/errors";
import { askProvider } from "../services/identity";
import { entries } from "../services/store/entries";
import type { LocalStore } from "../services/store/localStore";
import { useCapabilities } from "./useCapabilities";

export const PROVIDER_NAMES: Record<IdentityProvider, string> = { apple: "Apple", google: "Google" };

/** The address that a code was last sent to, until someone signs in. */
export const useAwaitedAddress = (): string | undefined => useServices().store.read(entries.signIn)?.email;

/** Kept on the device, so that a code whose reply was lost still works after Back or a restart. */
async function attemptFor(store: LocalStore, email: string): Promise<string> {
  const attemptId = store.read(entries.signIn)?.attemptId ?? uuid();
  await store.write(entries.signIn, { email, attemptId });
  return attemptId;
}

/** Takes the address as typed, and resolves to the one that the code went to. */
export function useSendCode(): UseMutationResult<string, Error, { typed: string; alreadySent?: boolean }> {
  const { api, store } = useServices();
  return useMutation({
    mutationFn: async ({ typed, alreadySent }) => {
      const email = validated(emailSchema, typed);
      if (!alreadySent) await api.sendCode(email);
      await attemptFor(store, email);
      return email;
    },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { api, session, store } = useServices();
  return useMutation({
    mutationFn: async (typed) => {
      const code = validated(signInCodeSchema, typed);
      await session.begin(await api.verifyCode({ email, code, attemptId: await attemptFor(store, email) }));
    },
  });
}

export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const { api, session } = useServices();
  const capabilities = useCapabilities();
  return useMutation({
    mutationFn: async (provider) => {
      const offered = capabilities.data ?? (await api.getCapabilities());
      if (!offered[provider]) {
        const message = `${PROVIDER_NAMES[provider]} sign-in isn't set up on this server. Use your e-mail instead.`;
        throw new AppError("provider_not_configured", message);
      }
      const proof = await askProvider(provider);
      if (proof) await session.begin(await api.signInWith(provider, proof));
    },
  });
}
