import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

const route = { name: "Invite" } as const;

async function redeem(code: string) {
  fireEvent.changeText(await screen.findByLabelText("Invite code"), code);
  await press("Redeem");
}

test("shows the count, shares the code as text, and says when sharing fails", async () => {
  const share = jest.spyOn(Share, "share").mockRejectedValue(new Error("No share sheet"));
  await renderApp({ server: new FakeServer({ user: { invitesCounted: 2 } }), route });
  await screen.findByText("Invites counted: 2");
  await press("Share code");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("K7M2QX9P") });
  await screen.findByText(/Sharing didn't work/);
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
