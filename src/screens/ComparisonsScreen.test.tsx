import { screen, waitFor } from "@testing-library/react-native";
import { photoFiles } from "../services/photos/photoFiles";
import { cannedCheck } from "../testing/canned";
import { cannedComparison } from "../testing/cannedComparison";
import { FakeServer } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

const route = { name: "Comparisons" } as const;

test("older comparisons load on request", async () => {
  const server = new FakeServer();
  server.routes["GET /comparisons"] = ({ query }) =>
    query.has("cursor")
      ? { items: [cannedComparison({ winner: "tie" })], nextCursor: null }
      : { items: [cannedComparison()], nextCursor: "next" };
  await renderApp({ server, route });
  await press("Show older");
  await screen.findByText("It's a tie for Work");
  expect(screen.getByText("Outfit B wins for Work")).toBeOnTheScreen();
  expect(screen.queryByText("Show older")).toBeNull();
});

test("deleting a comparison takes it off the list, and its photos off the device", async () => {
  const server = new FakeServer();
  const [{ b }] = (server.comparisons = [cannedComparison()]);
  await renderApp({ server, route });
  await press(/Outfit B wins/);
  await waitFor(async () => expect(await photoFiles.find(b.thumbnailUrl)).toBeDefined());
  server.routes["GET /media/:id/thumbnail"] = server.routes["GET /media/:id"] = () => undefined;
  await press("Delete");
  await press("Delete comparison");
  await screen.findByText("No comparisons yet");
  expect([server.comparisons, await photoFiles.find(b.thumbnailUrl)]).toEqual([[], undefined]);
});

test("a deleted check takes its comparisons off the list, with no call to the server", async () => {
  const check = cannedCheck();
  const server = new FakeServer();
  server.comparisons = [cannedComparison({ a: { ...check, checkId: check.id } })];
  const { services } = await renderApp({ server, route });
  await screen.findByText("Outfit B wins for Work");
  server.mode = "offline";
  services.cache.forgetCheck(check.id);
  await screen.findByText("No comparisons yet");
});
