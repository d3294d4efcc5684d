import type { ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { describeCost } from "../../services/allowance";
import { isPhotoRefusal, messageOf } from "../../services/errors";
import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";

type Props = { error: Error | null };

/** Goes above a button that spends a check: what it costs, or why the last try failed. */
export function JobStatus({ error }: Props): ReactNode {
  const cost = describeCost(useUser());
  if (error) return <ErrorText message={messageOf(error) + (isPhotoRefusal(error) ? "\nNo check was used." : "")} />;
  if (!cost) return null;
  return (
    <AppText variant="caption" centered>
      {cost}
    </AppText>
  );
}
