// Run ahead of the tests, so that a slow download does not count against one of their time limits.
import { loadStylist } from "../server/src/stylist/load";

await loadStylist();
