import { emailSchema, signInCodeSchema, type IdentityProvider } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { AppError, validated } from "../services/errors";
import { getIdentityToken } from "../services/identity";
import { useCapabilities } from "./useCapabilities";

export const PROVIDER_NAMES: Record<IdentityProvider, string> = { apple: "Apple", google: "Google" };

/** Takes the address as typed, and resolves to the one that the code went to. */
export function useSendCode(): UseMutationResult<string, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (typed) => {
      const email = validated(emailSchema, typed);
      await api.sendCode(email);
      return email;
    },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async (typed) => session.begin(await api.verifyCode(email, validated(signInCodeSchema, typed))),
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
      const identityToken = await getIdentityToken(provider);
      if (identityToken) await session.begin(await api.signInWith(provider, identityToken));
    },
  });
}
