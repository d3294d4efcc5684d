import { createServices, type Services } from "../services/services";
import type { FakeServer } from "./fakeServer";

/** The app's services as they start on a device, talking to `server`. */
export async function startServices(server: FakeServer, { signIn = true } = {}): Promise<Services> {
  const services = await createServices({ baseUrl: "", transport: server.transport });
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  // React Query's clean-up timers would keep Jest running.
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  if (signIn) await services.session.begin(server.session());
  return services;
}
