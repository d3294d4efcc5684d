import { FORMER_ACCOUNT_DAYS } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { useDeleteAccount } from "../../hooks/useAccount";
import { messageOf } from "../../services/errors";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { OptionRow } from "../common/OptionRow";

const CONSEQUENCES = [
  "Your photos, checks and account are removed from the server and this device, and you're signed out. This can't be undone.",
  `For ${FORMER_ACCOUNT_DAYS} days we remember today's usage, your last color season's date and any invite you used, under a scrambled form of your address. Signing up again doesn't reset them.`,
].join("\n\n");

export function DeleteAccount(): ReactNode {
  const deletion = useDeleteAccount();
  const [confirming, setConfirming] = useState(false);

  function cancel(): void {
    // Once sent, the request cannot be called back, and closing the dialog would suggest that it was.
    if (deletion.isPending) return;
    deletion.reset();
    setConfirming(false);
  }

  return (
    <>
      <OptionRow icon="delete-outline" title="Delete all data and account" onPress={() => setConfirming(true)} />
      <ConfirmDialog
        visible={confirming}
        destructive
        title="Delete everything?"
        body={CONSEQUENCES}
        confirmLabel="Delete everything"
        busy={deletion.isPending}
        error={deletion.error ? messageOf(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={cancel}
      />
    </>
  );
}
