import type { Check, User } from "@outfit-rating/contract";
import { screen } from "@testing-library/react-native";
import type { Services } from "../services/services";
import { cannedCheck } from "./canned";
import { FakeServer } from "./fakeServer";
import { renderApp } from "./renderApp";

export const ring = (score: number): ReturnType<typeof screen.findByLabelText> =>
  screen.findByLabelText(`Score ${score} out of 100`);

export const reopenResult = (
  server: FakeServer,
  { id }: Check,
  options?: { signIn: boolean },
): ReturnType<typeof renderApp> =>
  renderApp({ server, route: { name: "Result", params: { checkId: id } }, ...options });

/** Shows the Result of a canned check with these changes. */
export async function openResult({ user, ...changes }: Partial<Check> & { user?: Partial<User> } = {}): Promise<{
  server: FakeServer;
  check: Check;
  services: Services;
}> {
  const check = cannedCheck(changes);
  const server = new FakeServer({ user, checks: [check] });
  const { services } = await reopenResult(server, check);
  await ring(check.totalScore);
  return { server, check, services };
}
