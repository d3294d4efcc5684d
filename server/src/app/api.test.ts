import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { OCCASIONS } from "@outfit-rating/contract";
import { afterAll, expect, test } from "vitest";
import { TestClient } from "../testing";
import { outcome, serverForSuite, times } from "../testing/suite";

const webDir = await mkdtemp(join(tmpdir(), "outfit-rating-web-"));
await mkdir(join(webDir, "assets"));
await writeFile(join(webDir, "index.html"), "the app");
await writeFile(join(webDir, "assets/font.1a2b.ttf"), "a font");
afterAll(() => rm(webDir, { recursive: true }));

const server = serverForSuite({ webDir });
const anonymous = () => new TestClient(server.url);
const isOpen = (route) => /^(GET \/(health|capabilities)$|POST \/auth\/)/.test(route);

async function describedRoutes() {
  const { paths } = await anonymous().ok("GET /openapi.json");
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ route: `${method.toUpperCase()} ${path}`, ...operation })),
  );
}

test("the OpenAPI description comes from the contract", async () => {
  const { requestBody, responses } = (await describedRoutes()).find(({ route }) => route === "POST /checks");
  const { required, properties } = requestBody.content["application/json"].schema;
  expect([required, properties.occasion.enum]).toEqual([["imageUrl", "occasion"], OCCASIONS]);
  expect(responses[200].content["application/json"].schema.properties.totalScore).toMatchObject({ maximum: 100 });
});

test("every route but sign-in and status needs a token, and says so", async () => {
  for (const { route, security } of await describedRoutes()) {
    expect(Boolean(security), route).toBe(!isOpen(route));
    if (security) expect(outcome(await anonymous().send(route.replace("{id}", randomUUID())))).toBe("401 unauthorized");
  }
});

test("no route lets one user read, use or delete what is another's", async () => {
  const [owner, other] = await times(2, () => server.signIn());
  await owner.goPremium();
  const { id, imageUrl } = await owner.check();
  const unused = await owner.upload();
  const compare = { id: randomUUID(), a: { checkId: id }, b: { imageUrl: await owner.upload() }, occasion: "date" };
  const comparison = await owner.ok("POST /compare", compare);
  const season = await owner.ok("POST /color-season", { imageUrl: await owner.upload() });
  const ownerSees = () =>
    Promise.all(
      ["/me", "/checks", "/me/stats", "/color-season", imageUrl, unused].map((url) => owner.ok(`GET ${url}`)),
    );
  const before = await ownerSees();

  const own = { imageUrl: await other.upload() };
  const second = { imageUrl: await other.upload() };
  const photoId = imageUrl.slice(-36);
  const notFound = { status: 404 };
  const attempts = [
    ["GET /media/{id}", photoId, undefined, notFound],
    ["GET /media/{id}/thumbnail", photoId, undefined, notFound],
    ["GET /checks/{id}", id, undefined, notFound],
    ["PATCH /checks/{id}", id, { favorite: true, voice: "brutal" }, notFound],
    ["GET /checks/{id}/review", id, undefined, notFound],
    ["POST /checks/{id}/estimate", id, { changes: [] }, notFound],
    ["DELETE /checks/{id}", id, undefined, notFound],
    ["POST /checks", "", { id, imageUrl, occasion: "work" }, notFound],
    ["POST /compare", "", compare, notFound],
    ["POST /compare", "", { ...compare, a: own }, notFound],
    ["GET /comparisons/{id}", compare.id, undefined, notFound],
    ["DELETE /comparisons/{id}", compare.id, undefined, notFound],
    ["GET /comparisons", "", undefined, { body: { items: [] } }],
    ["POST /color-season", "", { id: season.id, imageUrl: unused }, notFound],
    ["GET /checks", "", undefined, { body: { items: [] } }],
    ["GET /me/stats", "", undefined, { body: { checkCount: 0, trend: [] } }],
    ["GET /color-season", "", undefined, { body: { latest: null } }],
    ["GET /challenge/today", "", undefined, { body: { completed: false } }],
    ["GET /me", "", undefined, { body: { id: other.session.user.id, checksLeft: 3 } }],
    ["PATCH /me", "", { id: owner.session.user.id, displayName: "Other" }, { body: { id: other.session.user.id } }],
    ["POST /checks", "", { id, ...own, occasion: "party" }, { body: { id, ...own } }],
    ["POST /compare", "", { ...compare, a: own, b: second }, { body: { a: own, b: second } }],
    ["POST /billing/receipt", "", { receipt: "local:test" }, { body: { id: other.session.user.id } }],
    ["DELETE /me", "", undefined, { status: 204 }],
  ];
  for (const [route, target, body, expected] of attempts) {
    expect(await other.send(route.replace("{id}", target), body), route).toMatchObject(expected);
  }
  expect(await ownerSees()).toEqual(before);
  expect(await owner.ok("POST /compare", compare)).toEqual(comparison);

  const untried = (await describedRoutes()).filter(
    ({ route }) => !isOpen(route) && !attempts.some(([tried]) => tried === route),
  );
  expect(untried.map(({ route }) => route).sort()).toEqual(["POST /media", "POST /referrals/redeem"]);
});

test("says what is set up, and refuses what is not", async () => {
  const user = await server.signIn();
  expect(await user.ok("GET /capabilities")).toEqual({ codeInLog: true, apple: false, google: false, purchases: true });
  expect(outcome(await user.send("POST /auth/apple", { identityToken: "x" }))).toBe("501 provider_not_configured");
  expect(outcome(await user.send("POST /billing/receipt", { receipt: "trust me" }))).toBe("400 invalid_receipt");
});

test("errors from the framework have the same shape as ours", async () => {
  const client = anonymous();
  expect(outcome(await client.send("GET /nowhere"))).toBe("404 not_found");
  expect(outcome(await client.send("GET /%zz"))).toBe("400 invalid_request");
  expect(outcome(await client.send("POST /auth/refresh"))).toBe("400 invalid_request");
  expect(outcome(await client.send("POST /auth/refresh", { refreshToken: "x".repeat(40_000) }))).toBe(
    "413 invalid_request",
  );
});

test("a browser gets the app at any address, and keeps only its hashed files", async () => {
  const browser = anonymous();
  browser.headers.accept = "text/html";
  const get = async (path) => {
    const { body, headers } = await browser.send(`GET ${path}`);
    return [`${body}`, headers.get("cache-control")];
  };
  for (const path of ["/", "/history", "/assets/gone.ttf"]) expect(await get(path)).toEqual(["the app", "no-store"]);
  expect(await get("/assets/font.1a2b.ttf")).toEqual(["a font", expect.stringContaining("immutable")]);
});
