import type { IdentityProvider } from "@outfit-rating/contract";
import * as Apple from "expo-apple-authentication";
import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { Platform } from "react-native";
import { v4 as uuid } from "uuid";
import { AppError } from "./errors";

// In a browser, Google's popup comes back to this app, which has to pass the answer to the window that opened it.
maybeCompleteAuthSession();

async function askApple(): Promise<string | undefined> {
  if (!(await Apple.isAvailableAsync())) {
    throw new AppError("provider_unavailable", "Apple sign-in works on iPhone and iPad. Use your e-mail here.");
  }
  try {
    const credential = await Apple.signInAsync({ requestedScopes: [Apple.AppleAuthenticationScope.EMAIL] });
    return required(credential.identityToken);
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return undefined;
    throw error;
  }
}

async function askGoogle(): Promise<string | undefined> {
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
    ...(inBrowser && { responseType: ResponseType.IdToken, usePKCE: false, extraParams: { nonce: uuid() } }),
  });
  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.params.error !== "access_denied") throw new Error(result.error?.message);
  if (result.type !== "success") return undefined;
  if (inBrowser) return required(result.params.id_token);

  const extraParams = { code_verifier: required(request.codeVerifier) };
  const code = required(result.params.code);
  return required((await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery)).idToken);
}

function required(value: string | null | undefined): string {
  if (!value) throw new Error("The provider's answer is incomplete");
  return value;
}

/** Opens the provider's own sign-in. Undefined when the user backs out of it. */
export const getIdentityToken = (provider: IdentityProvider): Promise<string | undefined> =>
  provider === "apple" ? askApple() : askGoogle();
