import { QueryClient } from "@tanstack/react-query";
import { createApi, type Api } from "./api/api";
import { createHttp, type Connection } from "./api/http";
import type { BillingService } from "./billing/billing";
import { createLocalBilling } from "./billing/localBilling";
import { hasStatus } from "./errors";
import { createInviteInbox, type InviteInbox } from "./invites/inviteInbox";
import { createPhotoLibrary, type PhotoLibrary } from "./photos/photoLibrary";
import { createDeviceReminders } from "./reminders/deviceReminders";
import type { Reminders } from "./reminders/reminders";
import { createSessionStore, type SessionStore } from "./session";
import { createDataCache, type DataCache } from "./store/dataCache";
import { openLocalStore, type LocalStore } from "./store/localStore";

export type Services = {
  api: Api;
  billing: BillingService;
  cache: DataCache;
  invites: InviteInbox;
  photos: PhotoLibrary;
  queryClient: QueryClient;
  reminders: Reminders;
  /** The address at which the app reaches the server. */
  serverUrl: string;
  session: SessionStore;
  store: LocalStore;
};

const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // "always" makes a call fail when offline, where React Query would pause it and leave the screen waiting.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: 30_000,
        retry: (failures, error) => failures < 1 && hasStatus(error, 502, 503, 504),
      },
      mutations: { networkMode: "always" },
    },
  });

export async function createServices(connection: Connection): Promise<Services> {
  const queryClient = createQueryClient();
  const store = await openLocalStore();
  const cache = createDataCache(queryClient, store);
  const session = createSessionStore(store, cache);
  const api = createApi(createHttp(connection, session));
  const photos = createPhotoLibrary(api, queryClient);
  const reminders = createDeviceReminders();
  session.subscribe(() => {
    if (!session.tokens()) reminders.cancel().catch((error: unknown) => console.warn("The reminder stays", error));
  });
  return {
    api,
    billing: createLocalBilling(store),
    cache,
    invites: createInviteInbox(store, session),
    photos,
    queryClient,
    reminders,
    serverUrl: connection.baseUrl || globalThis.location?.origin || "",
    session,
    store,
  };
}
