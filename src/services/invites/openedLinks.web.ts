/** Calls `take` with the page's address. Navigation then rewrites that, so a reload does not bring it back. */
export function watchOpenedLinks(take: (url: string) => void): void {
  take(location.href);
}
