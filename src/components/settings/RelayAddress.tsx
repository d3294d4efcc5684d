import type { ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { useCopyText } from "../../hooks/useCopyText";
import { OptionRow } from "../common/OptionRow";

/** With Hide My Email, the account knows only Apple's relay address, which its owner has never seen. */
export function RelayAddress(): ReactNode {
  const { email } = useUser();
  const copy = useCopyText();
  if (!email?.endsWith("@privaterelay.appleid.com")) return null;
  return (
    <OptionRow
      icon="content-copy"
      title="Copy your sign-in address"
      subtitle={`On the web or Android, sign in as ${email}. Apple forwards the code to you.`}
      onPress={() => copy(email)}
    />
  );
}
