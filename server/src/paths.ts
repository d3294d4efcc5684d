import { fileURLToPath } from "node:url";

/**
 * The folder that holds the root package.json. Files that ship with the package are found from here.
 * A bundle that includes this module must sit two folders below the root, as this file does.
 */
export const PACKAGE_ROOT = fileURLToPath(new URL("../..", import.meta.url));
