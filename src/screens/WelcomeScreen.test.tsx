import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Apple from "expo-apple-authentication";
import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";
import { createHash } from "node:crypto";
import { Platform } from "react-native";
import { FAKE_CODE, FakeServer, refuse } from "../testing/fakeServer";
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
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: async (_, text) => mockSha256(text),
}));

const mockSha256 = (text) => createHash("sha256").update(text).digest("hex");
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

async function askForCode() {
  await type("E-mail", "first@example.com");
  await press("Send code");
  await screen.findByLabelText("Code");
}

test("after Back or a restart, the code that was sent can still be entered", async () => {
  const server = await openWelcome();
  await askForCode();
  await press("Back");
  await press("I have a code");
  await screen.findByLabelText("Code");

  screen.unmount();
  await renderApp({ server, signIn: false });
  await press("I have a code");
  await type("Code", FAKE_CODE);
  await screen.findByRole("button", { name: "Check outfit" });
  expect(server.calls("POST /auth/email/start")).toHaveLength(1);
  expect(server.calls("POST /auth/email/verify")[0].body.email).toBe("first@example.com");
});

test("a code whose reply was lost is sent again as the same attempt, even after a restart", async () => {
  const server = await openWelcome();
  const verify = server.routes["POST /auth/email/verify"];
  server.routes["POST /auth/email/verify"] = () => Promise.reject(new TypeError("Network request failed"));
  await askForCode();
  await type("Code", FAKE_CODE);
  await screen.findByText(/couldn't reach the server/);

  server.routes["POST /auth/email/verify"] = verify;
  screen.unmount();
  await renderApp({ server, signIn: false });
  await press("I have a code");
  await type("Code", FAKE_CODE);
  await screen.findByRole("button", { name: "Check outfit" });
  const [lost, again] = server.calls("POST /auth/email/verify");
  expect(again.body).toEqual({ ...lost.body, attemptId: expect.any(String) });
});

test("Back from Onboarding signs out, with no talk of an expired sign-in", async () => {
  const { server } = await renderApp({ server: new FakeServer({ user: { onboarded: false } }) });
  await screen.findByText(/Signed in as first@example.com/);
  await press("Back");
  await screen.findByRole("button", { name: "Send code" });
  expect(server.calls("POST /auth/sign-out")).toHaveLength(1);
  expect(screen.queryByText(/expired/)).toBeNull();
});

test("a provider that the server lacks says so", async () => {
  await openWelcome({ google: false });
  await press("Continue with Google");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Google sign-in isn't set up on this server/);
});

/** Gives the spy on Google's page, which answers with `result`. */
function scriptGoogle(result = { type: "success", params: { code: "code-1" } }) {
  process.env[`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`] = "client-1";
  exchangeCodeAsync.mockReset().mockResolvedValue({ idToken: "google-token" });
  return jest
    .spyOn(AuthRequest.prototype, "promptAsync")
    .mockReset()
    .mockImplementation(async function () {
      this.codeVerifier = "verifier-1";
      return result;
    });
}

test("Google's code is traded for an identity token, which goes to the server with its nonce", async () => {
  const prompt = scriptGoogle();
  const server = await openWelcome();
  await press("Continue with Google");

  await screen.findByRole("button", { name: "Check outfit" });
  expect(exchangeCodeAsync.mock.calls[0][0]).toMatchObject({
    clientId: "client-1",
    code: "code-1",
    extraParams: { code_verifier: "verifier-1" },
  });
  const { identityToken, nonce } = server.calls("POST /auth/google")[0].body;
  expect(identityToken).toBe("google-token");
  expect(prompt.mock.contexts[0].extraParams).toEqual({ nonce: mockSha256(nonce) });
});

test("Google failing, hanging or being refused is explained, and the button works again", async () => {
  scriptGoogle({ type: "error", params: { error: "server_error" } });
  const server = await openWelcome();
  await press("Continue with Google");
  await screen.findByText(/Something went wrong/);

  scriptGoogle();
  exchangeCodeAsync.mockReturnValueOnce(new Promise(() => undefined));
  jest.useFakeTimers();
  await press("Continue with Google");
  await act(() => jest.advanceTimersByTimeAsync(16_000));
  await screen.findByText(/took too long/);
  jest.useRealTimers();

  server.routes["POST /auth/google"] = () => refuse(409, "use_email_code", "Sign in with an e-mail code.");
  await press("Continue with Google");
  await screen.findByText("Sign in with an e-mail code.");
});

test("where Apple sign-in cannot run, its users are told which address is theirs", async () => {
  await openWelcome({ codeInLog: true });
  await screen.findByText(/server's log/);
  expect(screen.queryAllByText(/Hide My Email/)).toHaveLength(Platform.OS === "ios" ? 0 : 1);
});

if (Platform.OS === "ios") {
  test("backing out of Apple's sheet is not an error, and its token signs in", async () => {
    Apple.signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
    Apple.signInAsync.mockResolvedValueOnce({ identityToken: "apple-token", authorizationCode: "apple-code" });
    const server = await openWelcome();
    await press("Continue with Apple");
    await waitFor(() => expect(Apple.signInAsync).toHaveBeenCalled());
    await screen.findByRole("button", { name: "Continue with Apple", disabled: false });
    expect(screen.queryByRole("alert")).toBeNull();

    await press("Continue with Apple");
    await screen.findByRole("button", { name: "Check outfit" });
    const { nonce, ...proof } = server.calls("POST /auth/apple")[0].body;
    expect(proof).toEqual({ identityToken: "apple-token", authorizationCode: "apple-code" });
    expect(Apple.signInAsync.mock.lastCall[0].nonce).toBe(mockSha256(nonce));
  });
}
