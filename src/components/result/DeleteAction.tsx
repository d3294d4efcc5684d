import { useState, type ReactNode } from "react";
import { useToast } from "../../contexts/ToastContext";
import { useDeleteCheck } from "../../hooks/useDeleteCheck";
import { messageOf } from "../../services/errors";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { IconButton } from "../common/IconButton";

type Props = { checkId: string; onDeleted(): void };

export function DeleteAction({ checkId, onDeleted }: Props): ReactNode {
  const toast = useToast();
  const deletion = useDeleteCheck(checkId);
  const [asking, setAsking] = useState(false);

  function ask(): void {
    deletion.reset();
    setAsking(true);
  }

  function finish(): void {
    setAsking(false);
    toast("Check deleted.");
    onDeleted();
  }

  return (
    <>
      <IconButton icon="delete-outline" label="Delete" onPress={ask} />
      <ConfirmDialog
        destructive
        visible={asking}
        title="Delete this check?"
        body="Its review goes for good, with any comparison that it is in. So does the photo, unless another check uses it."
        confirmLabel="Delete check"
        busy={deletion.isPending}
        error={deletion.isError ? messageOf(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: finish })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
