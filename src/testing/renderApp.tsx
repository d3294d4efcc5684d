import { render } from "@testing-library/react-native";
import { AppProviders } from "../navigation/AppProviders";
import { AppStack } from "../navigation/AppStack";
import type { AppRoutes } from "../navigation/routes";
import { SessionGate } from "../navigation/SessionGate";
import type { Services } from "../services/services";
import { FakeServer } from "./fakeServer";
import { startServices } from "./startServices";

type Route = { [Name in keyof AppRoutes]: { name: Name; params?: AppRoutes[Name] } }[keyof AppRoutes];

type Options = {
  server?: FakeServer;
  /** False leaves the device's store as it is: empty, or as an earlier render left it. */
  signIn?: boolean;
  /** The screen to open over the tabs. */
  route?: Route;
  overrides?: Partial<Services>;
};

/** Renders the whole app against a fake server. Query it through Testing Library's `screen`. */
export async function renderApp(options: Options = {}): Promise<{ server: FakeServer; services: Services }> {
  const { server = new FakeServer(), signIn = true, route, overrides } = options;
  const services = { ...(await startServices(server, { signIn })), ...overrides };
  const routes = route?.name === "Tabs" ? [route] : [{ name: "Tabs" }, ...(route ? [route] : [])];
  render(
    <AppProviders services={services}>
      <SessionGate>
        <AppStack initialState={{ routes }} />
      </SessionGate>
    </AppProviders>,
  );
  return { server, services };
}
