import type { ReactNode } from "react";
import { isUnreachable } from "../../services/errors";
import { Notice } from "./Notice";

type Props = { error: unknown };

/** Goes above stored content whose refresh failed. Draws nothing without an error. */
export function StaleNotice({ error }: Props): ReactNode {
  if (!error) return null;
  const cause = isUnreachable(error) ? "You're offline." : "The server had a problem.";
  return <Notice icon="cloud-off" message={`${cause} Showing what's saved on this device.`} />;
}
