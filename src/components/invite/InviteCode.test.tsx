import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

test("the invite links to the address that the app reaches the server at, whatever the share sheet does", async () => {
  const share = jest.spyOn(Share, "share");
  await renderApp({ route: { name: "Invite" }, overrides: { serverUrl: "http://192.168.1.20:8080" } });
  await screen.findByText("http://192.168.1.20:8080/i/K7M2QX9P");

  for (const answer of [new Promise(() => {}), Promise.resolve({ action: Share.dismissedAction })]) {
    share.mockReturnValueOnce(answer);
    await press("Share code");
    expect(screen.queryByRole("alert")).toBeNull();
  }
  share.mockRejectedValueOnce(new Error("No share sheet"));
  await press("Share code");
  await screen.findByText(/Sharing didn't work/);
  expect(share.mock.calls).toEqual(Array(3).fill([{ message: expect.stringMatching(/:8080\/i\/K7M2QX9P$/) }]));
});
