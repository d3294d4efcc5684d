import { QueryClient } from "@tanstack/react-query";
import { createApi, type Api } from "./api/api";
import { createHttp, type Connection } from "./api/http";
import { hasStatus } from "./errors";
import { createPhotoLibrary, type PhotoLibrary } from "./photos/photoLibrary";
import { createSessionStore, type SessionStore } from "./session";
import { createDataCache, type DataCache } from "./store/dataCache";
import { openLocalStore, type LocalStore } from "./store/localStore";

export type Services = {
  api: Api;
  cache: DataCache;
  photos: PhotoLibrary;
  queryClient: QueryClient;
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
  return { api, cache, photos: createPhotoLibrary(api, queryClient), queryClient, session, store };
}
