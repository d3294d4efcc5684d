import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Apple from "expo-apple-authentication";
import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";
import { Platform } from "react-native";
import { FAKE_CODE, FakeServer } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  isAvailableAsync: async () => true,
  signInAsync: jest.fn(),
}));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  makeRedirectUri: ({ native }) => native,
  exchangeCodeAsync: jest.fn(),
}));

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openWelcome(capabilities = {}, user = {}) {
  const server = new FakeServer({ user });
  server.routes["GET /capabilities"] = () => ({
    codeInLog: false,
    apple: true,
    google: true,
    purchases: true,
    ...capabilities,
  });
  server.routes["POST /auth/apple"] = server.routes["POST /auth/google"] = () => server.session();
  await renderApp({ server, signIn: false });
  return server;
}

test("an e-mail code leads through Onboarding to Home", async () => {
  const server = await openWelcome({ codeInLog: true }, { onboarded: false });
  await screen.findByText(/server's log/);
  await type("E-mail", " First@Example.com ");
  await press("Send code");
  await type("Code", "654321");
  await screen.findByText("That code is wrong or has expired.");
  await type("Code", FAKE_CODE);

  await press(/Supportive/, "radio");
  await type("Your name (optional)", "Sam ");
  await press("Get started");
  await screen.findByText("Hi, Sam");
  expect(server.calls("POST /auth/email/start")[0].body).toEqual({ email: "first@example.com" });
  expect(server.user).toMatchObject({ defaultVoice: "supportive", displayName: "Sam", onboarded: true });
});

test("a bad address or a dead network is explained, and makes no account", async () => {
  const server = await openWelcome();
  await type("E-mail", "first@");
  await press("Send code");
  await screen.findByText(/such as name@example.com/);

  server.mode = "offline";
  await type("E-mail", "first@example.com");
  await press("Send code");
  await screen.findByText(/couldn't reach the server/);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a provider that the server lacks says so", async () => {
  await openWelcome({ google: false });
  await press("Continue with Google");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Google sign-in isn't set up on this server/);
});

test("Google's code is traded for an identity token, which goes to the server", async () => {
  process.env[`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`] = "client-1";
  jest.spyOn(AuthRequest.prototype, "promptAsync").mockImplementation(async function () {
    this.codeVerifier = "verifier-1";
    return { type: "success", params: { code: "code-1" } };
  });
  exchangeCodeAsync.mockResolvedValue({ idToken: "google-token" });
  const server = await openWelcome();
  await press("Continue with Google");

  await screen.findByRole("button", { name: "Check outfit" });
  expect(exchangeCodeAsync.mock.calls[0][0]).toMatchObject({
    clientId: "client-1",
    code: "code-1",
    extraParams: { code_verifier: "verifier-1" },
  });
  expect(server.calls("POST /auth/google")[0].body).toEqual({ identityToken: "google-token" });
});

if (Platform.OS === "ios") {
  test("backing out of Apple's sheet is not an error, and its token signs in", async () => {
    Apple.signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
    Apple.signInAsync.mockResolvedValueOnce({ identityToken: "apple-token" });
    const server = await openWelcome();
    await press("Continue with Apple");
    await waitFor(() => expect(Apple.signInAsync).toHaveBeenCalled());
    await screen.findByRole("button", { name: "Continue with Apple", disabled: false });
    expect(screen.queryByRole("alert")).toBeNull();

    await press("Continue with Apple");
    await screen.findByRole("button", { name: "Check outfit" });
    expect(server.calls("POST /auth/apple")[0].body).toEqual({ identityToken: "apple-token" });
  });
}
