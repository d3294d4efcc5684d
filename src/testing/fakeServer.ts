import { NO_OUTFIT_MESSAGE, type Check, type Comparison, type Session, type User } from "@outfit-rating/contract";
import { v4 as uuid } from "uuid";
import type { Transport } from "../services/api/http";
import { cannedChallenge, cannedCheck, cannedStats, cannedUser } from "./canned";
import { cannedComparison } from "./cannedComparison";
import { fakeJpeg } from "./fakeDevice";

export const FAKE_CODE = "123456";

/** `route` is the method and path, such as "POST /checks". `body` is the parsed JSON, or the form as it was sent. */
type FakeRequest = { route: string; query: URLSearchParams; headers: Record<string, string>; body: any };
type Handler = (request: FakeRequest, id: string) => unknown;

export const refuse = (status: number, code: string, message = code): Response =>
  new Response(JSON.stringify({ code, message }), { status });

const never = (signal: RequestInit["signal"]): Promise<never> =>
  new Promise((_, reject) => signal?.addEventListener("abort", () => reject(new Error("Aborted"))));

/** A backend in memory that gives canned checks. For tests only. */
export class FakeServer {
  /** `offline` fails every call. The others change only `POST /checks`, which `slow` never answers. */
  mode: "normal" | "slow" | "offline" | 402 | 422 = "normal";
  user: User;
  /** Newest first. */
  checks: Check[];
  comparisons: Comparison[] = [];
  /** The route whose work is done but whose reply is lost: it hangs, its connection is reset, or the network goes. */
  losing?: { route: string; how: "hang" | "offline" | "reset" };
  readonly requests: FakeRequest[] = [];

  /** Replace or add a route to script it. A handler returns a JSON value or a `Response`. */
  readonly routes: Record<string, Handler> = {
    "GET /capabilities": () => ({ codeInLog: false, apple: false, google: false, purchases: true }),
    "POST /auth/email/start": () => ({}),
    "POST /auth/email/verify": ({ body }) =>
      body.code === FAKE_CODE ? this.session() : refuse(400, "invalid_code", "That code is wrong or has expired."),
    "POST /auth/refresh": () => this.session(),
    "POST /auth/sign-out": () => ({}),
    "GET /me": () => this.user,
    "PATCH /me": ({ body }) => (this.user = { ...this.user, ...body }),
    "GET /me/stats": () => cannedStats({ checkCount: this.checks.length }),
    "GET /challenge/today": () => cannedChallenge(),
    "POST /media": () => ({ imageUrl: `/media/${uuid()}` }),
    "GET /media/:id": () => new Response(fakeJpeg()),
    "GET /media/:id/thumbnail": () => new Response(fakeJpeg("thumbnail")),
    "POST /checks": ({ body }) => this.find(body.id) ?? this.createCheck(body),
    "GET /checks": () => ({ items: this.checks, nextCursor: null }),
    "GET /checks/:id": (_, id) => this.find(id),
    "GET /checks/:id/review": ({ query }, id) => this.find(id) && { ...this.find(id), ...Object.fromEntries(query) },
    "PATCH /checks/:id": ({ body }, id) => this.find(id) && Object.assign(this.find(id)!, body),
    "DELETE /checks/:id": (_, id) => (this.checks = this.checks.filter((check) => check.id !== id)),
    "POST /compare": ({ body }) => this.findComparison(body.id) ?? this.compare(body),
    "GET /comparisons": () => ({ items: this.comparisons, nextCursor: null }),
    "GET /comparisons/:id": (_, id) => this.findComparison(id),
    "DELETE /comparisons/:id": (_, id) => (this.comparisons = this.comparisons.filter((each) => each.id !== id)),
  };

  constructor({ user, checks = [] }: { user?: Partial<User>; checks?: Check[] } = {}) {
    this.user = cannedUser(user);
    this.checks = checks;
  }

  readonly transport: Transport = async (url, { method, headers, body, signal }) => {
    if (this.mode === "offline") throw new TypeError("Network request failed");
    const [path = "", search] = url.split("?");
    const [id = ""] = /[0-9a-f-]{36}/.exec(path) ?? [];
    const request: FakeRequest = {
      route: `${method} ${id ? path.replace(id, ":id") : path}`,
      query: new URLSearchParams(search),
      headers: headers as Record<string, string>,
      body: typeof body === "string" ? JSON.parse(body) : body,
    };
    this.requests.push(request);
    if (this.mode === "slow" && request.route === "POST /checks") return never(signal);

    const reply = await Promise.race([this.routes[request.route]?.(request, id), never(signal)]);
    if (this.losing?.route === request.route) {
      if (this.losing.how === "hang") return never(signal);
      if (this.losing.how === "offline") this.mode = "offline";
      throw new TypeError("Network request failed");
    }
    if (reply === undefined) return refuse(404, "not_found", "That isn't here.");
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  };

  /** The requests so far to one route, such as "PATCH /checks/:id". */
  calls(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  session(): Session {
    return { accessToken: uuid(), refreshToken: uuid(), user: this.user };
  }

  private find(id: string): Check | undefined {
    return this.checks.find((check) => check.id === id);
  }

  private createCheck(request: Partial<Check>): Check | Response {
    if (this.mode === 402) return refuse(402, "quota_exhausted", "You have used today's free checks.");
    if (this.mode === 422) return refuse(422, "no_outfit", NO_OUTFIT_MESSAGE);
    const check = cannedCheck(request);
    this.checks.unshift(check);
    this.charge();
    return check;
  }

  private findComparison(id: string): Comparison | undefined {
    return this.comparisons.find((comparison) => comparison.id === id);
  }

  private compare({ id, occasion }: Comparison): Comparison {
    const comparison = cannedComparison({ id, occasion });
    this.comparisons.unshift(comparison);
    this.charge();
    return comparison;
  }

  private charge(): void {
    if (this.user.checksLeft) this.user = { ...this.user, checksLeft: this.user.checksLeft - 1 };
  }
}
