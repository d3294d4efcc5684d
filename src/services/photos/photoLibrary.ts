import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "../api/api";
import { photoFiles } from "./photoFiles";
import type { LocalPhoto } from "./types";

/** Moves photos between the device and the server. */
export type PhotoLibrary = {
  /** Resolves to the photo's `imageUrl`. */
  upload(photo: LocalPhoto, signal?: AbortSignal): Promise<string>;
  /** Makes an uploaded photo the device's copy of `url`, so that it is never downloaded. */
  keep(url: string, photo: LocalPhoto): void;
  /** Options for a query that gives a local URI for `url`, from the cache or else from the server. */
  query(url: string): UseQueryOptions<string>;
};

const keyOf = (url: string): string[] => ["photo", url];

export function createPhotoLibrary(api: Api, queryClient: QueryClient): PhotoLibrary {
  return {
    upload: async (photo, signal) => (await api.uploadPhoto(await photoFiles.open(photo.uri), signal)).imageUrl,
    keep(url, photo) {
      queryClient.setQueryData(keyOf(url), photo.uri);
      photoFiles
        .open(photo.uri)
        .then(async (file) => photoFiles.save(url, await file.arrayBuffer()))
        .catch((error: unknown) => console.warn("The photo was not cached", error));
    },
    query: (url) => ({
      queryKey: keyOf(url),
      queryFn: async () => (await photoFiles.find(url)) ?? photoFiles.save(url, await api.downloadPhoto(url)),
      staleTime: Infinity,
    }),
  };
}
