import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useToast } from "../../contexts/ToastContext";
import { messageOf } from "../../services/errors";
import { ConfirmDialog } from "./ConfirmDialog";
import { IconButton } from "./IconButton";

type Props = {
  noun: "Check" | "Comparison";
  /** What goes with it. */
  consequence: string;
  deletion: UseMutationResult<unknown, Error, void>;
  onDeleted(): void;
};

/** A top bar's button that asks first. */
export function DeleteButton({ noun, consequence, deletion, onDeleted }: Props): ReactNode {
  const toast = useToast();
  const [asking, setAsking] = useState(false);

  function ask(): void {
    deletion.reset();
    setAsking(true);
  }

  function finish(): void {
    setAsking(false);
    toast(`${noun} deleted.`);
    onDeleted();
  }

  return (
    <>
      <IconButton icon="delete-outline" label="Delete" onPress={ask} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={`Delete this ${noun.toLowerCase()}?`}
        body={consequence}
        confirmLabel={`Delete ${noun.toLowerCase()}`}
        busy={deletion.isPending}
        error={deletion.isError ? messageOf(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: finish })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
