import {
  LOCAL_RECEIPT_PREFIX,
  type Check,
  type CheckRequest,
  type ErrorBody,
  type Session,
  type Upload,
  type User,
} from "@outfit-rating/contract";
import { uniquePhoto } from "./photos";

export type Reply<Body = unknown> = { status: number; headers: Headers; body: Body & Partial<ErrorBody> };

/** Talks to a server over real HTTP, as one user once it has a session. */
export class TestClient {
  session?: Session;
  /** Sent with every request. */
  headers: Record<string, string> = {};

  constructor(public url: string) {}

  /** `route` is a method and a path, such as "GET /me". A reply that is not JSON comes back as bytes. */
  async send<Body>(route: string, body?: object, signal?: AbortSignal): Promise<Reply<Body>> {
    const [method, path] = route.split(" ");
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      signal,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(this.session && { authorization: `Bearer ${this.session.accessToken}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...this.headers,
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status, headers, body: headers.get("content-type")?.includes("json") ? JSON.parse(`${bytes}`) : bytes };
  }

  /** As the app does: refreshes once on a 401, and throws on any error. */
  async ok<Body>(route: string, body?: object): Promise<Body> {
    let reply = await this.send<Body>(route, body);
    if (reply.status === 401 && this.session) {
      await this.refresh();
      reply = await this.send<Body>(route, body);
    }
    if (reply.status >= 400) throw new Error(`${route} answered ${reply.status} ${reply.body.code}`);
    return reply.body;
  }

  async refresh(): Promise<void> {
    this.session = await new TestClient(this.url).ok("POST /auth/refresh", {
      refreshToken: this.session?.refreshToken,
    });
  }

  me(): Promise<User> {
    return this.ok("GET /me");
  }

  goPremium(): Promise<User> {
    return this.ok("POST /billing/receipt", { receipt: `${LOCAL_RECEIPT_PREFIX}test` });
  }

  async upload(photo?: Buffer): Promise<string> {
    return (await this.ok<Upload>("POST /media", photoForm(photo ?? (await uniquePhoto())))).imageUrl;
  }

  /** A check for Work, on a new upload, unless told otherwise. */
  async check(request: Partial<CheckRequest> = {}): Promise<Check> {
    return this.ok("POST /checks", await this.checkRequest(request));
  }

  async tryCheck(request: Partial<CheckRequest> = {}, signal?: AbortSignal): Promise<Reply<Check>> {
    return this.send("POST /checks", await this.checkRequest(request), signal);
  }

  private async checkRequest(request: Partial<CheckRequest>): Promise<CheckRequest> {
    return { occasion: "work", ...request, imageUrl: request.imageUrl ?? (await this.upload()) };
  }
}

export function photoForm(photo: Buffer): FormData {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(photo)]), "photo.jpg");
  return form;
}

export async function signInByEmail(
  url: string,
  email: string,
  codeFor: (email: string) => string | Promise<string>,
): Promise<TestClient> {
  const client = new TestClient(url);
  await client.ok("POST /auth/email/start", { email });
  client.session = await client.ok("POST /auth/email/verify", { email, code: await codeFor(email) });
  return client;
}
