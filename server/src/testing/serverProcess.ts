import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { PACKAGE_ROOT } from "../paths";
import { signInByEmail, type TestClient } from "./client";
import { newEmail, TEST_ENV } from "./server";

export type ServerProcess = {
  url: string;
  pid: number;
  output(): string;
  /** Waits for the output to match, and gives the match's first group. */
  printed(pattern: RegExp): Promise<string>;
  signIn(): Promise<TestClient>;
  /** Resolves with the exit code, which is null after a kill. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

// Optimizing the embedded database's WebAssembly takes longer than most of these processes live.
const NODE = [process.execPath, "--liftoff-only"];
/** Built before the slow tests. */
export const SCRIPTED_SERVER = [...NODE, "dist/scripted/main.mjs"];
export const CLI = [...NODE, "--import", "tsx", "server/src/cli/main.ts"];

/** A server in a process of its own. It gets only the settings given, so it cannot pick up a real deployment's. */
export async function spawnServer(env: object, command = [...SCRIPTED_SERVER, "--demo"]): Promise<ServerProcess> {
  const [program = "", ...args] = command;
  const child = spawn(program, args, { cwd: PACKAGE_ROOT, env: { PATH: process.env.PATH, ...TEST_ENV, ...env } });
  let output = "";
  let ended = false;
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const exit = once(child, "close").finally(() => (ended = true));

  async function printed(pattern: RegExp): Promise<string> {
    while (!pattern.test(output)) {
      if (ended) throw new Error(`The server ended:\n${output}`);
      await sleep(20);
    }
    return pattern.exec(output)?.[1] ?? "";
  }

  const url = await printed(/running at (\S+)/);
  return {
    url,
    pid: Number(child.pid),
    output: () => output,
    printed,
    signIn: () => signInByEmail(url, newEmail(), (email) => printed(new RegExp(`Sign-in code for ${email}: (\\d{6})`))),
    async stop(signal = "SIGKILL") {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
