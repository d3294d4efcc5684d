import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "../api/api";
import { AppError } from "../errors";
import { PHOTO_KEY } from "../store/dataCache";
import { endsAsJpeg, formatOf } from "./formats";
import { photoFiles } from "./photoFiles";
import type { LocalPhoto } from "./types";

/** Moves photos between the device and the server. */
export type PhotoLibrary = {
  /** Resolves to the photo's `imageUrl`. */
  upload(photo: LocalPhoto, signal?: AbortSignal): Promise<string>;
  /** Makes a copy of an uploaded photo the device's copy of `url`, so that it is never downloaded. */
  keep(url: string, photo: LocalPhoto): Promise<void>;
  /**
   * Options for a query that gives a local URI for `url`, from the device or else from the server.
   * Before it waits on the server, it fills the query of `otherSizeUrl` if the device holds that one.
   */
  query(url: string, otherSizeUrl?: string): UseQueryOptions<string>;
  /** Asks again for the photos on screen that could not be had. */
  retryFailed(): void;
};

export function createPhotoLibrary(api: Api, queryClient: QueryClient): PhotoLibrary {
  async function load(url: string, otherSizeUrl: string | undefined): Promise<string> {
    const held = await photoFiles.find(url);
    if (held) return held;
    if (otherSizeUrl) queryClient.setQueryData([PHOTO_KEY, otherSizeUrl], await photoFiles.find(otherSizeUrl));
    const content = await api.downloadPhoto(url);
    // When the connection drops, Expo's fetch on Android gives what had arrived as if it were everything.
    if (!endsAsJpeg(new Uint8Array(content))) throw new AppError("offline", "Only part of the photo arrived.");
    return photoFiles.save(url, content);
  }

  return {
    upload: async (photo, signal) => (await api.uploadPhoto(await photoFiles.open(photo.uri), signal)).imageUrl,
    async keep(url, photo) {
      try {
        const content = await (await photoFiles.open(photo.uri)).arrayBuffer();
        // One that may be transparent is shown as the server flattened it.
        if (formatOf(new Uint8Array(content, 0, 2)) !== "jpeg") return;
        queryClient.setQueryData([PHOTO_KEY, url], await photoFiles.save(url, content));
      } catch (error) {
        console.warn("The photo was not saved on the device", error);
      }
    },
    query: (url, otherSizeUrl) => ({
      queryKey: [PHOTO_KEY, url],
      queryFn: () => load(url, otherSizeUrl),
      staleTime: Infinity,
    }),
    retryFailed: () => void queryClient.refetchQueries({ queryKey: [PHOTO_KEY], type: "active", stale: true }),
  };
}
