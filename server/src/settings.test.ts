import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("outside demo mode, names everything that is missing", () => {
  expect(() => readSettings({ SMTP_URL: " " }, false)).toThrow(/AUTH_SECRET is missing.*SMTP_URL is.*MAIL_FROM is/s);
});

test("demo mode needs nothing, listens on loopback and trusts no proxy", () => {
  expect(readSettings({}, true)).toMatchObject({ HOST: "127.0.0.1", PORT: 8080, TRUST_PROXY: [], DATA_DIR: ".data" });
});

test.each([
  ["AUTH_SECRET", "hunter2"],
  ["DATABASE_URL", "mysql://me:hunter2@db.example.com/app"],
  ["SMTP_URL", "hunter2"],
  ["PORT", "hunter2"],
])("a bad %s is named without its value", (name, value) => {
  expect(() => readSettings({ [name]: value }, true)).toThrow(`${name}: `);
  expect(() => readSettings({ [name]: value }, true)).not.toThrow("hunter2");
});

test("a bucket needs its keys", () => {
  expect(() => readSettings({ S3_URL: "https://s3.example.com/photos" }, true)).toThrow("S3_ACCESS_KEY_ID is missing");
});
