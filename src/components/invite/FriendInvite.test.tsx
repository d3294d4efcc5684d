import { act, screen } from "@testing-library/react-native";
import { addEventListener, getLinkingURL } from "expo-linking";
import { FakeServer, refuse } from "../../testing/fakeServer";
import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

jest.mock("expo-linking", () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.useFakeTimers();

const LINK = "outfitrating://?invite=B4CD6FGH&score=84&occasion=date";
const openWhileRunning = (url) => act(() => addEventListener.mock.lastCall[1]({ url }));

function restart(options) {
  screen.unmount();
  return renderApp({ signIn: false, ...options });
}

test("a link's invite outlasts a restart and sign-in, is redeemed in one tap, and preselects the occasion", async () => {
  const server = new FakeServer();
  server.routes["POST /referrals/redeem"] = ({ body }) => (server.user = { ...server.user, referredBy: body.code });
  getLinkingURL.mockReturnValueOnce(LINK);
  await renderApp({ server, signIn: false });
  await screen.findByText(/Your friend scored 84 for Date.*is saved/);
  await restart({ server, signIn: true });
  await restart({ server });

  await press("Redeem the code");
  await screen.findByText(/^Code redeemed/);
  expect(server.user.referredBy).toBe("B4CD6FGH");
  expect(screen.getByText("Beat your friend's 84 for Date")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Redeem the code" })).toBeNull();

  await press("Check outfit");
  await press("Choose from gallery");
  expect(await screen.findByRole("radio", { name: "Date" })).toBeChecked();
  await press("Submit");
  await screen.findByRole("button", { name: "Share" });
  await restart({ server });
  await screen.findByRole("button", { name: "Check outfit" });
  expect(screen.queryByText(/Beat your friend/)).toBeNull();
});

test("a lost connection keeps the offer, a refusal says why, and a dismissed invite stays away", async () => {
  const { server } = await renderApp();
  server.routes["POST /referrals/redeem"] = () => refuse(404, "unknown_code", "We don't know that code.");
  await screen.findByRole("button", { name: "Check outfit" });
  openWhileRunning(LINK);
  openWhileRunning("outfitrating://?invite=&score=70");
  server.mode = "offline";
  await press("Redeem the code");
  await screen.findByText(/couldn't reach the server/);
  server.mode = "normal";
  await press("Redeem the code");
  await screen.findByText("The link's code wasn't redeemed. We don't know that code.");
  expect(screen.queryByRole("button", { name: "Redeem the code" })).toBeNull();

  await press("Dismiss the invite");
  await restart({ server });
  await screen.findByRole("button", { name: "Check outfit" });
  expect(screen.queryByText(/Beat your friend/)).toBeNull();
});

test("a code that was cut short says so", async () => {
  getLinkingURL.mockReturnValueOnce("outfitrating://?invite=B4CD");
  await renderApp();
  await press("Redeem the code");
  await screen.findByText(/An invite code has 8 characters/);
});

test("a link that arrives on another screen leaves that open, and a code that was redeemed is not offered", async () => {
  await renderApp({ server: new FakeServer({ user: { referredBy: "B4CD6FGH" } }), route: { name: "Invite" } });
  await screen.findByText("Your code");
  openWhileRunning(LINK);
  await screen.findByText(/invite is waiting on Home/);
  await press("Back");
  await screen.findByText("Beat your friend's 84 for Date");
  expect(screen.queryByRole("button", { name: "Redeem the code" })).toBeNull();
});
