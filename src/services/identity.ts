import type { IdentityProvider, ProviderSignIn } from "@outfit-rating/contract";
import * as Apple from "expo-apple-authentication";
import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { Platform } from "react-native";
import { v4 as uuid } from "uuid";
import { withDeadline } from "./api/deadline";
import { AppError } from "./errors";

const TRADE_TIMEOUT_MS = 15_000;

// In a browser, Google's popup comes back to this app, which has to pass the answer to the window that opened it.
maybeCompleteAuthSession();

async function askApple(nonce: string): Promise<ProviderSignIn | undefined> {
  if (!(await Apple.isAvailableAsync())) {
    throw new AppError("provider_unavailable", "Apple sign-in works only on iPhone and iPad.");
  }
  try {
    const credential = await Apple.signInAsync({ requestedScopes: [Apple.AppleAuthenticationScope.EMAIL], nonce });
    return {
      identityToken: required(credential.identityToken),
      authorizationCode: required(credential.authorizationCode),
    };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return undefined;
    throw error;
  }
}

async function askGoogle(nonce: string): Promise<ProviderSignIn | undefined> {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    default: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });
  if (!clientId)
    throw new AppError("provider_unavailable", "Google sign-in isn't set up in this app. Use your e-mail.");

  // Google gives a web page the token itself, and an installed app a code to trade for it.
  const inBrowser = Platform.OS === "web";
  const redirectUri = makeRedirectUri({ native: `${applicationId}:/oauthredirect` });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid", "email"],
    extraParams: { nonce },
    ...(inBrowser && { responseType: ResponseType.IdToken, usePKCE: false }),
  });
  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.params.error !== "access_denied") throw new Error(result.error?.message);
  if (result.type !== "success") return undefined;
  if (inBrowser) return { identityToken: required(result.params.id_token) };

  const extraParams = { code_verifier: required(request.codeVerifier) };
  const code = required(result.params.code);
  const trade = { clientId, redirectUri, code, extraParams };
  const { idToken } = await withDeadline(TRADE_TIMEOUT_MS, [], () => exchangeCodeAsync(trade, discovery));
  return { identityToken: required(idToken) };
}

function required(value: string | null | undefined): string {
  if (!value) throw new Error("The provider's answer is incomplete");
  return value;
}

/** Opens the provider's own sign-in, and gives what the server needs. Undefined when the user backs out of it. */
export async function askProvider(provider: IdentityProvider): Promise<ProviderSignIn | undefined> {
  // The token holds only the hash, so nobody who comes by it can sign in with it.
  const nonce = uuid();
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const answer = await (provider === "apple" ? askApple(hash) : askGoogle(hash));
  return answer && { ...answer, nonce };
}
