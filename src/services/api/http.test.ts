import { cannedCheck } from "../../testing/canned";
import { FakeServer, refuse } from "../../testing/fakeServer";
import { startServices } from "../../testing/startServices";

/** A signed-in app whose access token the server has stopped accepting. */
async function withExpiredToken() {
  const server = new FakeServer();
  const services = await startServices(server);
  const expired = `Bearer ${services.session.tokens().accessToken}`;
  server.routes["GET /me"] = ({ headers }) =>
    headers.authorization === expired ? refuse(401, "unauthorized") : server.user;
  return { server, ...services };
}

afterEach(() => jest.useRealTimers());

test("a call carries the token and the device's time zone and offset", async () => {
  const server = new FakeServer();
  const { api, session } = await startServices(server);
  await api.listChecks({ occasion: "work", favorite: true, cursor: undefined });

  const [{ headers, query }] = server.calls("GET /checks");
  expect(headers).toEqual({
    authorization: `Bearer ${session.tokens().accessToken}`,
    "x-time-zone": Intl.DateTimeFormat().resolvedOptions().timeZone,
    "x-utc-offset": String(-new Date().getTimezoneOffset()),
  });
  expect(query.toString()).toBe("occasion=work&favorite=true");
});

test("calls that meet a 401 together share one refresh, and the new tokens are stored", async () => {
  const { server, api, session } = await withExpiredToken();
  const before = session.tokens();
  const users = await Promise.all([api.getMe(), api.getMe(), api.getMe()]);

  expect(users).toEqual([server.user, server.user, server.user]);
  expect(server.calls("POST /auth/refresh").map(({ body }) => body)).toEqual([{ refreshToken: before.refreshToken }]);
  const restarted = await startServices(server, { signIn: false });
  expect(restarted.session.tokens()).toEqual(session.tokens());
  expect(session.tokens()).not.toEqual(before);
});

test("a refused refresh ends the session", async () => {
  const { server, api, session } = await withExpiredToken();
  server.routes["POST /auth/refresh"] = () => refuse(401, "unauthorized");
  await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
  expect(session.tokens()).toBeUndefined();
});

test.each([
  ["a lost connection", () => Promise.reject(new TypeError("Network request failed"))],
  ["a server error", () => new Response("<h1>Bad gateway</h1>", { status: 502 })],
  ["a rate limit", () => refuse(429, "rate_limited")],
  ["a Wi-Fi login page", () => new Response("<h1>Log in</h1>")],
])("%s during a refresh signs nobody out", async (_, fail) => {
  const { server, api, session } = await withExpiredToken();
  const working = server.routes["POST /auth/refresh"];
  server.routes["POST /auth/refresh"] = fail;
  await expect(api.getMe()).rejects.toThrow();
  expect(session.tokens()).toBeDefined();

  server.routes["POST /auth/refresh"] = working;
  expect(await api.getMe()).toEqual(server.user);
});

test("a reply of the wrong shape is an error", async () => {
  const check = cannedCheck({ totalScore: 140 });
  const { api } = await startServices(new FakeServer({ checks: [check] }));
  await expect(api.getCheck(check.id)).rejects.toMatchObject({ code: "bad_reply" });
});

test("a server that never answers times out", async () => {
  const server = new FakeServer();
  server.routes["GET /me"] = () => new Promise(() => undefined);
  const { api } = await startServices(server);
  jest.useFakeTimers();
  const failure = api.getMe().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await failure).toMatchObject({ code: "timeout" });
});

test("a reply still on its way at sign-out is dropped", async () => {
  const server = new FakeServer();
  const { api, session } = await startServices(server);
  const late = api.getMe().catch((error) => error);
  await session.end();
  expect(await late).toMatchObject({ code: "cancelled" });
});
