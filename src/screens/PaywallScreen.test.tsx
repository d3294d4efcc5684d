import { act, screen } from "@testing-library/react-native";
import type { LocalBilling } from "../services/billing/localBilling";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

jest.useFakeTimers();

const route = { name: "Paywall" } as const;
const RECEIPT = "POST /billing/receipt";

async function openPaywall(server = new FakeServer()) {
  server.routes[RECEIPT] = () => (server.user = { ...server.user, isPremium: true, checksLeft: null });
  const { services } = await renderApp({ server, route });
  return { server, services, billing: services.billing as LocalBilling };
}

test("buying the chosen plan sends its receipt, and the server's answer makes the user premium", async () => {
  const { server } = await openPaywall();
  await press(/Yearly/, "radio");
  await press("Subscribe");
  await screen.findByText("You have Premium");
  expect(server.calls(RECEIPT)[0].body.receipt).toMatch(/^local:yearly:/);
});

test.each([
  ["cancelled", /Purchase canceled/],
  ["failed", /didn't go through/],
] as const)("a %s purchase says so and sends nothing", async (outcome, message) => {
  const { server, billing } = await openPaywall();
  billing.outcome = outcome;
  await press("Subscribe");
  await screen.findByText(message);
  expect(server.calls(RECEIPT)).toEqual([]);
});

test.each(["Subscribe", "Restore purchases"])(
  "a receipt that the server missed is sent again by %s",
  async (button) => {
    const { server } = await openPaywall();
    const verify = server.routes[RECEIPT];
    server.routes[RECEIPT] = () => refuse(500, "internal", "Try again in a moment.");
    await press("Subscribe");
    await screen.findByText("Try again in a moment.");
    server.routes[RECEIPT] = verify;
    await press(button);
    await screen.findByText("You have Premium");
    const [first, second] = server.calls(RECEIPT);
    expect(second.body).toEqual(first.body);
  },
);

test("a purchase is restored after signing out and in", async () => {
  const { server, services } = await openPaywall();
  const verify = server.routes[RECEIPT];
  server.routes[RECEIPT] = () => Promise.reject(new TypeError("Network request failed"));
  await press("Subscribe");
  await screen.findByText(/couldn't reach the server/);
  server.routes[RECEIPT] = verify;
  await act(() => services.session.end());
  screen.unmount();

  await renderApp({ server, route });
  await press("Restore purchases");
  await screen.findByText("You have Premium");
});

test("a server that hangs on a receipt frees the buttons, and nothing is bought twice", async () => {
  const { server, billing } = await openPaywall();
  const purchase = jest.spyOn(billing, "purchase");
  const verify = server.routes[RECEIPT];
  server.routes[RECEIPT] = () => new Promise(() => undefined);
  await press("Subscribe");
  await act(() => jest.advanceTimersByTimeAsync(16_000));
  await screen.findByText(/took too long/);

  server.routes[RECEIPT] = verify;
  await press("Subscribe");
  await screen.findByText("You have Premium");
  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  [0, /more at midnight/],
  [9, /more at 9:00\sAM/],
])("a reset at %i o'clock is named as it is", async (hour, text) => {
  await openPaywall(
    new FakeServer({ user: { checksLeft: 0, checksResetAt: new Date(2099, 0, 1, hour).toISOString() } }),
  );
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("restoring with no purchase says so", async () => {
  await openPaywall();
  await press("Restore purchases");
  await screen.findByText(/no earlier purchase/);
});

test("where purchases cannot be verified nothing is sold, and Invite is still a way on", async () => {
  const server = new FakeServer({ user: { checksLeft: 0 } });
  server.routes["GET /capabilities"] = () => ({ codeInLog: false, apple: false, google: false, purchases: false });
  await openPaywall(server);
  await screen.findByText(/Purchases are unavailable/);
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
  await press(/Or invite a friend/);
  await screen.findByText("K7M2QX9P");
});
