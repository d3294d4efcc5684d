import { useEffect } from "react";
import { photoFiles } from "../services/photos/photoFiles";
import type { LocalPhoto } from "../services/photos/types";

/** Deletes a prepared photo once the screen lets go of it. A finished check has a copy of its own. */
export function useDraftPhoto(photo: LocalPhoto | undefined): void {
  const uri = photo?.uri;
  useEffect(() => (uri ? () => photoFiles.discard(uri) : undefined), [uri]);
}
