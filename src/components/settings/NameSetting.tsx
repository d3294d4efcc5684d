import { useState, type ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { useUpdateMe } from "../../hooks/useMe";
import { messageOf } from "../../services/errors";
import { Button } from "../common/Button";
import { NameField } from "./NameField";

export function NameSetting(): ReactNode {
  const saved = useUser().displayName ?? "";
  const update = useUpdateMe();
  const [draft, setDraft] = useState<string>();
  const isChanged = draft !== undefined && draft.trim() !== saved;

  function save(): void {
    if (isChanged && !update.isPending) update.mutate({ displayName: draft.trim() || null });
  }

  return (
    <>
      <NameField
        value={draft ?? saved}
        onChangeText={setDraft}
        onSubmitEditing={save}
        error={update.error && `Your name wasn't changed. ${messageOf(update.error)}`}
      />
      {isChanged && <Button label="Save name" kind="dark" busy={update.isPending} onPress={save} />}
    </>
  );
}
