import { screen, waitFor } from "@testing-library/react-native";
import { cannedCheck } from "../testing/canned";
import { device, fakePhoto } from "../testing/fakeDevice";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  get default() {
    return jest.requireActual("../testing/fakeDevice").Modal;
  },
}));

const COMPARE = "POST /compare";
const past = cannedCheck();

async function fillSlots(server: FakeServer, reply = server.routes[COMPARE]) {
  server.routes[COMPARE] = reply;
  await renderApp({ server, route: { name: "Compare" } });
  await press("Add outfit A");
  await press(/Past check/);
  await press(/^Score 78/);
  await screen.findByRole("button", { name: "Change outfit A" });
  await press("Add outfit B");
  await press(/Gallery/);
  await screen.findByRole("button", { name: "Change outfit B" });
  expect(screen.getByRole("button", { name: "Compare outfits" })).toBeDisabled();
  await press("Work", "radio");
  return server;
}

test("a past check against a new photo gives both scores, the winner, the reason and each difference", async () => {
  const server = await fillSlots(new FakeServer({ checks: [past] }));
  await press("Compare outfits");
  await screen.findByText("Outfit B wins for Work");
  expect(screen.getByText("The loafers in B suit the office.")).toBeOnTheScreen();
  for (const label of [
    "Outfit A scores 78",
    "Outfit B scores 84",
    "Color: A 70, B 80, B leads by 10",
    "Fit: A 80, B 80, Even",
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(server.calls(COMPARE)[0].body).toMatchObject({ a: { checkId: past.id }, b: { imageUrl: expect.any(String) } });
  expect(server.calls("POST /media")).toHaveLength(1);

  await press("Compare others");
  await press(/Past comparisons/);
  await press(/Outfit B wins for Work/);
  await screen.findByText("The loafers in B suit the office.");
});

test("the camera screen fills a slot and leaves the other as it was", async () => {
  const server = await fillSlots(new FakeServer({ checks: [past] }));
  await press("Change outfit A");
  await press(/Camera/);
  await press("Choose from gallery");
  await press("Compare outfits");
  await screen.findByText("Outfit B wins for Work");
  expect(server.calls("POST /media")).toHaveLength(2);
});

test("trying again keeps the id, so it cannot be charged twice, and a changed order gets a new one", async () => {
  const server = await fillSlots(new FakeServer({ checks: [past] }), () => refuse(422, "no_outfit", "No outfit in B."));
  for (const change of [undefined, undefined, "Party"]) {
    const sent = server.calls(COMPARE).length;
    if (change) await press(change, "radio");
    await press("Compare outfits");
    await waitFor(() => expect(server.calls(COMPARE)).toHaveLength(sent + 1));
    await screen.findByText(/No outfit in B\.\sNo check was used/);
  }
  const [first, again, changed] = server.calls(COMPARE).map(({ body }) => body.id);
  expect(again).toBe(first);
  expect(changed).not.toBe(first);
});

test("an empty quota opens Paywall before any upload", async () => {
  const server = await fillSlots(new FakeServer({ checks: [past], user: { checksLeft: 0 } }));
  await press("Compare outfits");
  await screen.findByText("Subscribe");
  expect(server.calls("POST /media")).toEqual([]);
});

test("a 402 opens Paywall", async () => {
  await fillSlots(new FakeServer({ checks: [past] }), () => refuse(402, "quota_exhausted"));
  await press("Compare outfits");
  await screen.findByText("Subscribe");
});

test.each([
  ["check", [/Past check/, /^Score 78/]],
  ["photo", [/Gallery/]],
])("the same %s in both slots cannot be sent", async (_, steps) => {
  device.galleryPick = () => fakePhoto({ subject: "navy blazer" });
  await renderApp({ server: new FakeServer({ checks: [past] }), route: { name: "Compare" } });
  for (const slot of ["A", "B"]) {
    for (const step of [`Add outfit ${slot}`, ...steps]) await press(step);
    await screen.findByRole("button", { name: `Change outfit ${slot}` });
  }
  await press("Work", "radio");
  expect(screen.getByText(/Both slots hold the same outfit/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Compare outfits" })).toBeDisabled();
});

test("a last check whose reply never came is shown on the next try, not Paywall", async () => {
  const server = await fillSlots(new FakeServer({ checks: [past], user: { checksLeft: 1 } }));
  server.losing = { route: COMPARE, how: "hang" };
  await press("Compare outfits");
  await waitFor(() => expect(server.comparisons).toHaveLength(1));
  await press("Cancel");
  await screen.findByText(/had already finished/);
  await press("Work", "radio");
  await press("Compare outfits");
  await screen.findByText("Outfit B wins for Work");
  expect(server.calls(COMPARE)).toHaveLength(1);
});
