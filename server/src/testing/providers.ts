import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from "jose";
import { APPLE_URL, keysAt } from "../auth/providers";
import type { TestServerOptions } from "./server";

const CLIENT_ID = "com.example.app";
const ISSUERS = { apple: APPLE_URL, google: "accounts.google.com" };

export type ProviderStandIn = {
  /** What points a test server at it. */
  options: TestServerOptions;
  mode: "normal" | "failing" | "hanging";
  /** The refresh tokens that have been given out and not revoked. */
  granted: Set<string>;
  /** An authorization code that works once. */
  newCode(): string;
  sign(provider: keyof typeof ISSUERS, claims: JWTPayload): Promise<string>;
  close(): void;
};

/** Plays both providers' key sets, and Apple's token and revocation routes as Apple documents them. */
export async function startProviders(now: () => Date): Promise<ProviderStandIn> {
  const providerKey = await generateKeyPair("RS256");
  const teamKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const codes = new Set<string>();

  async function answer(path: string | undefined, form: URLSearchParams): Promise<[status: number, body?: object]> {
    if (standIn.mode === "failing") return [503];
    if (path === "/auth/keys") return [200, { keys: [await exportJWK(providerKey.publicKey)] }];
    const expected = { issuer: "TEAM", audience: APPLE_URL, subject: CLIENT_ID, maxTokenAge: "1h", currentDate: now() };
    const secret = await jwtVerify(form.get("client_secret") ?? "", teamKey.publicKey, expected).catch(() => null);
    if (secret?.protectedHeader.kid !== "KEY" || form.get("client_id") !== CLIENT_ID)
      return [400, { error: "invalid_client" }];
    if (path === "/auth/revoke") {
      standIn.granted.delete(form.get("token") ?? "");
      return [200];
    }
    if (form.get("grant_type") !== "authorization_code" || !codes.delete(form.get("code") ?? "")) {
      return [400, { error: "invalid_grant" }];
    }
    const token = randomUUID();
    standIn.granted.add(token);
    return [200, { refresh_token: token }];
  }

  const server = createServer(async (request, response) => {
    if (standIn.mode === "hanging") return;
    const [status, body] = await answer(request.url, new URLSearchParams(await text(request)));
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const standIn: ProviderStandIn = {
    options: {
      appleUrl: url,
      // Google's keys are fetched anew each time, so that an outage shows.
      providerKeys: { apple: keysAt(`${url}/auth/keys`), google: (...token) => keysAt(`${url}/auth/keys`)(...token) },
      env: {
        APPLE_CLIENT_IDS: CLIENT_ID,
        GOOGLE_CLIENT_IDS: `web.example.com, ${CLIENT_ID}`,
        APPLE_TEAM_ID: "TEAM",
        APPLE_KEY_ID: "KEY",
        APPLE_PRIVATE_KEY: `${teamKey.privateKey.export({ type: "pkcs8", format: "pem" })}`.replaceAll("\n", "\\n"),
      },
    },
    mode: "normal",
    granted: new Set(),
    newCode() {
      const code = randomUUID();
      codes.add(code);
      return code;
    },
    sign: (provider, claims) =>
      new SignJWT({
        iss: ISSUERS[provider],
        aud: CLIENT_ID,
        sub: randomUUID(),
        exp: now().getTime() / 1000 + 300,
        ...claims,
      })
        .setProtectedHeader({ alg: "RS256" })
        .sign(providerKey.privateKey),
    close: () => server.close().closeAllConnections(),
  };
  return standIn;
}
