import { errorBodySchema, sessionSchema, TIME_ZONE_HEADER, UTC_OFFSET_HEADER } from "@outfit-rating/contract";
import type { z } from "zod";
import { AppError, hasStatus } from "../errors";
import type { SessionStore } from "../session";
import { withDeadline } from "./deadline";

const DEFAULT_TIMEOUT_MS = 15_000;

export type Transport = (url: string, init: RequestInit) => Promise<Response>;
export type Connection = { baseUrl: string; transport: Transport };

export type Call = {
  method?: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  body?: FormData | object;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sent without a token, so a 401 is an answer and not a reason to refresh. */
  anonymous?: boolean;
};

export type Http = {
  bytes(call: Call): Promise<ArrayBuffer>;
  json<Reply>(schema: z.ZodType<Reply>, call: Call): Promise<Reply>;
};

function decode<Reply>(schema: z.ZodType<Reply>, bytes: ArrayBuffer): Reply | undefined {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return undefined;
  }
}

function toRequestInit({ method = "GET", body }: Call, accessToken: string | undefined): RequestInit {
  const isJson = body !== undefined && !(body instanceof FormData);
  return {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      [TIME_ZONE_HEADER]: Intl.DateTimeFormat().resolvedOptions().timeZone,
      [UTC_OFFSET_HEADER]: String(-new Date().getTimezoneOffset()),
      ...(isJson && { "content-type": "application/json" }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
  };
}

export function createHttp({ baseUrl, transport }: Connection, session: SessionStore): Http {
  let refreshing: Promise<void> | undefined;

  async function exchange(call: Call, accessToken?: string): Promise<ArrayBuffer> {
    const { timeoutMs = DEFAULT_TIMEOUT_MS } = call;
    const cancels = [call.signal, accessToken ? session.ended() : undefined];
    const { ok, status, content } = await withDeadline(timeoutMs, cancels, async (signal) => {
      try {
        const response = await transport(baseUrl + call.path, { ...toRequestInit(call, accessToken), signal });
        return { ok: response.ok, status: response.status, content: await response.arrayBuffer() };
      } catch {
        throw new AppError("offline", "We couldn't reach the server. Check your connection and try again.");
      }
    });
    if (ok) return content;
    const { code = "server_error", message = "The server had a problem. Try again in a moment." } =
      decode(errorBodySchema, content) ?? {};
    throw new AppError(code, message, status);
  }

  async function refresh(refreshToken: string): Promise<void> {
    const call: Call = { method: "POST", path: "/auth/refresh", body: { refreshToken }, signal: session.ended() };
    try {
      await session.renew(await json(sessionSchema, { ...call, anonymous: true }));
    } catch (error) {
      // Only a refusal ends the session: a bad connection or a sick server says nothing about the token.
      if (hasStatus(error, 400, 401)) await session.end({ expired: true });
      throw error;
    }
  }

  function currentTokens(): { accessToken: string; refreshToken: string } {
    const tokens = session.tokens();
    if (!tokens) throw new AppError("signed_out", "Sign in again to continue.");
    return tokens;
  }

  async function bytes(call: Call): Promise<ArrayBuffer> {
    if (call.anonymous) return exchange(call);
    const { accessToken, refreshToken } = currentTokens();
    try {
      return await exchange(call, accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
    if (currentTokens().refreshToken === refreshToken) {
      await (refreshing ??= refresh(refreshToken).finally(() => (refreshing = undefined)));
    }
    return exchange(call, currentTokens().accessToken);
  }

  async function json<Reply>(schema: z.ZodType<Reply>, call: Call): Promise<Reply> {
    const reply = decode(schema, await bytes(call));
    if (reply === undefined) throw new AppError("bad_reply", "The server's answer made no sense. Try again.");
    return reply;
  }

  return { bytes, json };
}
