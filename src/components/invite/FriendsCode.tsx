import { REFERRAL_BONUS_CHECKS, REFERRAL_WINDOW_DAYS } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useNow } from "../../hooks/useNow";
import { AppText } from "../common/AppText";
import { Notice } from "../common/Notice";
import { Section } from "../common/Section";
import { RedeemForm } from "./RedeemForm";

/** The form while a code can be redeemed, and after that what became of it. */
export function FriendsCode(): ReactNode {
  const { referredBy, referralPaid, redeemBy } = useUser();
  const now = useNow();
  const [referredAtFirst] = useState(referredBy);
  useAnnouncement(referredBy === referredAtFirst ? undefined : "Code redeemed");

  if (referredBy) {
    const bonus = `${REFERRAL_BONUS_CHECKS} bonus checks`;
    const outcome = referralPaid ? `It gave you ${bonus}.` : `It gives you ${bonus} once you've finished a check.`;
    return <Notice icon="check-circle" message={`You redeemed ${referredBy}. ${outcome}`} />;
  }

  const isOpen = redeemBy !== null && now < new Date(redeemBy);
  return (
    <Section title="Got a friend's code?">
      <AppText variant="secondary">
        {isOpen ? "You can redeem one code," : "A code can be redeemed only once, and only"} in your first{" "}
        {REFERRAL_WINDOW_DAYS} days.
      </AppText>
      {isOpen && <RedeemForm />}
    </Section>
  );
}
