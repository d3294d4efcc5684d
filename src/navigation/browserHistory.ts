import type { InitialState, LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";

/** The screens that Back would pass through, the open one last. The first screen of each navigator goes unsaid. */
function trailOf({ routes, index = routes.length - 1, type }: InitialState): string[] {
  if (type === "tab") return index === 0 ? [] : [routes[index]!.name];
  const [first, ...opened] = routes.slice(0, index + 1);
  return [...(first?.state ? trailOf(first.state) : []), ...opened.map(({ name }) => name)];
}

/**
 * Gives each screen an entry in the browser's history, so that Back goes to the screen before.
 * The address holds no photo or id and is never read: the app always opens on its first screen.
 */
export const browserHistory: LinkingOptions<object> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getStateFromPath: () => undefined,
  // React Navigation finds an earlier entry by its address, so no two may share one.
  getPathFromState(state) {
    const trail = trailOf(state);
    return trail.length === 0 ? "/" : `/?screen=${trail.join(".")}`;
  },
};
