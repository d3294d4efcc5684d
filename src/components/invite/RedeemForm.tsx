import { useState, type ReactNode } from "react";
import { useRedeemCode } from "../../hooks/useAccount";
import { messageOf } from "../../services/errors";
import { Button } from "../common/Button";
import { TextField } from "../common/TextField";

export function RedeemForm(): ReactNode {
  const redeem = useRedeemCode();
  const [code, setCode] = useState("");

  function submit(): void {
    if (!redeem.isPending) redeem.mutate(code);
  }

  return (
    <>
      <TextField
        label="Invite code"
        value={code}
        error={redeem.error && messageOf(redeem.error)}
        onChangeText={setCode}
        onSubmitEditing={submit}
        maxLength={64}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label="Redeem" kind="dark" busy={redeem.isPending} onPress={submit} />
    </>
  );
}
