import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { FlatList } from "react-native";
import { photoFiles } from "../services/photos/photoFiles";
import { cannedCheck } from "../testing/canned";
import { fakeJpeg } from "../testing/fakeDevice";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";
import { startServices } from "../testing/startServices";

const route = { name: "Tabs", params: { screen: "History" } } as const;
const checks = [
  cannedCheck({ totalScore: 61, occasion: "work", createdAt: "2026-03-03T12:00:00.000Z" }),
  cannedCheck({ totalScore: 92, occasion: "party", createdAt: "2026-03-02T12:00:00.000Z", favorite: true }),
  cannedCheck({ totalScore: 75, occasion: "work", createdAt: "2026-03-01T12:00:00.000Z" }),
];

const expectScores = (scores: number[]) =>
  waitFor(() =>
    expect(
      screen.queryAllByLabelText(/^Score \d+,/).map(({ props }) => Number(/\d+/.exec(props.accessibilityLabel))),
    ).toEqual(scores),
  );

async function openWithSavedChecks(server: FakeServer) {
  (await startServices(server)).cache.putChecks(checks);
  return renderApp({ server, route, signIn: false });
}

test("a new account sees the empty line and a banner", async () => {
  await renderApp({ route });
  await screen.findByText("No fit checks yet");
  expect(screen.getByText("Advertisement")).toBeOnTheScreen();
});

test("a tile loads only its thumbnail, and opens its Result", async () => {
  const { server } = await renderApp({ server: new FakeServer({ checks }), route });
  await waitFor(() => expect(server.calls("GET /media/:id/thumbnail")).toHaveLength(3));
  expect(server.calls("GET /media/:id")).toEqual([]);
  await press(/^Score 92, Party, .*, favorite$/);
  await screen.findByLabelText("Score 92 out of 100");
});

test("offline, the saved checks can be filtered and sorted", async () => {
  const server = new FakeServer();
  server.mode = "offline";
  await openWithSavedChecks(server);
  await screen.findByText(/You're offline/);
  await expectScores([61, 92, 75]);
  await press("Top score", "radio");
  await expectScores([92, 75, 61]);
  await press("Work", "radio");
  await expectScores([75, 61]);
  await press("Favorites", "checkbox");
  await screen.findByText("No checks match");
  await press("All", "radio");
  await expectScores([92]);
});

test("a check deleted on another device leaves this one", async () => {
  const { services } = await openWithSavedChecks(new FakeServer({ checks: [checks[0], checks[2]] }));
  await expectScores([61, 75]);
  expect(services.cache.savedChecks()).toEqual([checks[0], checks[2]]);
});

test("with nothing saved, a failure offers Retry and never claims that History is empty", async () => {
  const server = new FakeServer({ checks });
  const list = server.routes["GET /checks"];
  server.routes["GET /checks"] = () => refuse(500, "internal", "The server had a problem.");
  await renderApp({ server, route });
  await screen.findByText("That didn't load");
  expect(screen.queryByText("No fit checks yet")).toBeNull();
  server.routes["GET /checks"] = list;
  await press("Retry");
  await expectScores([61, 92, 75]);
});

test("a page that fails keeps the earlier ones, and Retry adds it", async () => {
  const server = new FakeServer();
  const secondPage = [refuse(500, "internal"), { items: checks.slice(2), nextCursor: null }];
  server.routes["GET /checks"] = ({ query }) =>
    query.has("cursor") ? secondPage.shift() : { items: checks.slice(0, 2), nextCursor: "next" };
  await renderApp({ server, route });
  await expectScores([61, 92]);
  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  await screen.findByText(/The server had a problem/);
  await expectScores([61, 92]);
  await press("Retry");
  await expectScores([61, 92, 75]);
});

test("a deleted check stays gone offline, under a sort visited before", async () => {
  const { server } = await renderApp({ server: new FakeServer({ checks }), route });
  await press("Top score", "radio");
  await waitFor(() => expect(server.calls("GET /checks")).toHaveLength(2));
  await press("Newest", "radio");
  await press(/^Score 92/);
  await press("Delete");
  await press("Delete check");
  await expectScores([61, 75]);

  server.mode = "offline";
  await press("Top score", "radio");
  await screen.findByText(/You're offline/);
  await expectScores([75, 61]);
});

test("Retry brings the photos back too", async () => {
  const server = new FakeServer({ checks });
  server.mode = "offline";
  await openWithSavedChecks(server);
  await waitFor(() => expect(screen.getAllByText("Photo unavailable")).toHaveLength(3));
  server.mode = "normal";
  await press("Retry");
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(3));
});

test("a photo that the device holds shows while its thumbnail hangs", async () => {
  const server = new FakeServer({ checks });
  server.routes["GET /media/:id/thumbnail"] = () => new Promise(() => undefined);
  await startServices(server);
  const uri = await photoFiles.save(checks[0].imageUrl, fakeJpeg());
  const { services } = await renderApp({ server, route, signIn: false });
  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri }));
  expect(services.queryClient.isFetching({ queryKey: ["photo"] })).toBe(3);
  await act(services.session.end);
});
