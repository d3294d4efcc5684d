import { REFERRAL_BONUS_CHECKS, REFERRAL_WINDOW_DAYS } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { useRedeemCode } from "../../hooks/useAccount";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { messageOf } from "../../services/errors";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { Section } from "../common/Section";
import { TextField } from "../common/TextField";

export function RedeemForm(): ReactNode {
  const { referredBy } = useUser();
  const redeem = useRedeemCode();
  const [code, setCode] = useState("");
  useAnnouncement(redeem.isSuccess ? "Code redeemed" : undefined);

  function submit(): void {
    if (!redeem.isPending) redeem.mutate(code, { onSuccess: () => setCode("") });
  }

  return (
    <Section title="Got a friend's code?">
      {referredBy ? (
        <Notice
          icon="check-circle"
          message={`You redeemed ${referredBy}. It gives you both ${REFERRAL_BONUS_CHECKS} bonus checks once you've finished a check.`}
        />
      ) : (
        <AppText variant="secondary">You can redeem one code, in your first {REFERRAL_WINDOW_DAYS} days.</AppText>
      )}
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
    </Section>
  );
}
