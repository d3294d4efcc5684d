import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { inviteIn } from "@outfit-rating/contract";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { PACKAGE_ROOT } from "../paths";
import { readSettings } from "../settings";
import { startTestServer } from "../testing";
import { serverForSuite } from "../testing/suite";

const server = serverForSuite();

async function open(path, { url } = server) {
  const response = await fetch(url + path);
  expect([response.status, response.headers.get("content-type")]).toEqual([200, "text/html; charset=utf-8"]);
  const html = await response.text();
  return {
    html,
    headers: response.headers,
    tag: (name) => new RegExp(`property="og:${name}" content="([^"]*)"`).exec(html)?.[1],
    links: [...html.matchAll(/<a href="([^"]*)"/g)].map(([, href]) => href.replaceAll("&amp;", "&")),
  };
}

test("it previews the score, and leads into the browser or the installed app with the whole invite", async () => {
  const page = await open("/i/K7M2QX9P?score=84&occasion=date");
  expect([page.tag("title"), page.tag("description")]).toEqual(["Beat my 84", expect.stringContaining("84 for Date")]);
  const { expo } = JSON.parse(await readFile(join(PACKAGE_ROOT, "app.json"), "utf8"));
  const search = "?invite=K7M2QX9P&score=84&occasion=date";
  expect(page.links).toEqual([`/${search}`, `${expo.scheme[0]}://${search}`]);
  expect(page.html.length).toBeLessThan(4000);
  const icon = await (await fetch(page.tag("image"))).arrayBuffer();
  expect(await sharp(icon).metadata()).toMatchObject({ format: "png", width: 1024 });
});

test.each([
  ["/i", {}],
  ["/i/", {}],
  ["/i?score=0", { score: 0 }],
  ["/i/k7m2qx9p/?occasion=Date&fbclid=x", { code: "K7M2QX9P", occasion: "date" }],
  ["/i/K7M2?score=840&occasion=gala", { code: "K7M2" }],
  ["/i/K7M2QX9P?score=1&score=2", { code: "K7M2QX9P" }],
])("%s opens the app with what can be read of it", async (path, invite) => {
  const page = await open(path);
  expect(page.links.map(inviteIn)).toEqual([invite, invite]);
  expect(page.html.includes("Invite code")).toBe(invite.code === "K7M2QX9P");
});

test("the link's text never becomes markup, or words on the page", async () => {
  const text = encodeURIComponent(`"><script>alert('FREE')</script>`);
  const { html, headers } = await open(`/i/${text}?score=${text}&occasion=${text}`);
  expect(html).not.toMatch(/<script/i);
  expect(html.replace(/<[^>]*>/g, "")).not.toContain("FREE");
  expect(headers.get("content-security-policy")).toContain("default-src 'none'");
});

test("a real code's page is that of an unknown one: it has no name and sets no cookie", async () => {
  const user = await server.signIn();
  const { referralCode } = await user.ok("PATCH /me", { displayName: "Robin" });
  const [real, unknown] = await Promise.all([open(`/i/${referralCode}`), open("/i/AAAAAAAA")]);
  expect(real.html.replaceAll(referralCode, "AAAAAAAA")).toBe(unknown.html);
  expect(real.headers.has("set-cookie")).toBe(false);
});

test("PUBLIC_URL is the address of the preview picture, and reaches the app with the user", async () => {
  const published = await startTestServer({ env: { PUBLIC_URL: "https://Fit.example/" } });
  onTestFinished(published.close);
  expect((await open("/i", published)).tag("image")).toBe("https://fit.example/i/icon.png");
  expect((await (await published.signIn()).me()).publicUrl).toBe("https://fit.example");
  expect((await (await server.signIn()).me()).publicUrl).toBeNull();
});

test.each(["fit.example", "ftp://fit.example", "https://fit.example/app", "https://me:pw@fit.example"])(
  "PUBLIC_URL cannot be %s",
  (PUBLIC_URL) => expect(() => readSettings({ PUBLIC_URL }, true)).toThrow("PUBLIC_URL: Use an address such as"),
);
