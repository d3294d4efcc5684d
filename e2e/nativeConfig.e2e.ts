import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { PACKAGE_ROOT } from "../server/src/paths";

test("a phone build asks for no push, and has an icon for the reminder", async () => {
  const command = ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1" };
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: PACKAGE_ROOT, env });
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  expect(Object.keys(ios.entitlements)).toEqual(["com.apple.developer.applesignin"]);
  expect(JSON.stringify(android.manifest)).toContain("@drawable/notification_icon");
});
