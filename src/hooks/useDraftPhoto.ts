import { useEffect } from "react";
import { photoFiles } from "../services/photos/photoFiles";
import type { LocalPhoto } from "../services/photos/types";

/** Deletes a photo that belongs to no check once the screen lets go of it. */
export function useDraftPhoto(photo: LocalPhoto | undefined): void {
  const uri = photo?.uri;
  useEffect(() => (uri ? () => photoFiles.discard(uri) : undefined), [uri]);
}
