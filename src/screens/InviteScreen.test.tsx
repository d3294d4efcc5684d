import { fireEvent, screen } from "@testing-library/react-native";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

const route = { name: "Invite" } as const;

async function redeem(code: string) {
  fireEvent.changeText(await screen.findByLabelText("Invite code"), code);
  await press("Redeem");
}

test("shows the count", async () => {
  await renderApp({ server: new FakeServer({ user: { invitesCounted: 2 } }), route });
  expect(await screen.findByText("Invites counted: 2")).toBeOnTheScreen();
});

test.each([
  [{ referredBy: "ABCD2345", referralPaid: true, redeemBy: null }, /It gave you 5 bonus checks/],
  [{ referredBy: "ABCD2345", redeemBy: null }, /once you've finished a check/],
  [{ redeemBy: "2020-01-01T00:00:00.000Z" }, /only in your first 7 days/],
])("a user with %j is offered no field", async (user, reason) => {
  await renderApp({ server: new FakeServer({ user }), route });
  await screen.findByText(reason);
  expect(screen.queryByLabelText("Invite code")).toBeNull();
});

test("a code is redeemed in any letter case and with stray spaces", async () => {
  const server = new FakeServer();
  server.routes["POST /referrals/redeem"] = ({ body }) => (server.user = { ...server.user, referredBy: body.code });
  await renderApp({ server, route });
  await redeem(" abcd 2345 ");
  await screen.findByText(/You redeemed ABCD2345/);
});

test("a short code is not sent, and a refused one stays in the field beside the reason", async () => {
  const server = new FakeServer();
  server.routes["POST /referrals/redeem"] = () => refuse(409, "own_code", "That's your own code.");
  await renderApp({ server, route });
  await redeem("K7M2");
  await screen.findByText("An invite code has 8 characters.");
  expect(server.calls("POST /referrals/redeem")).toEqual([]);
  await redeem("K7M2QX9P");
  await screen.findByText("That's your own code.");
  expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("K7M2QX9P");
});
