import { REFERRAL_BONUS_CHECKS } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useToast } from "../../contexts/ToastContext";
import { shareText } from "../../services/shareText";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";

type Props = { code: string };

export function InviteCode({ code }: Props): ReactNode {
  const toast = useToast();
  const invitation = `Rate your outfits with me on Outfit Rating. Redeem my code ${code} and we each get ${REFERRAL_BONUS_CHECKS} bonus checks.`;

  const share = (): Promise<void> =>
    shareText(invitation).then(
      (outcome) => (outcome === "copied" ? toast("Invite copied. Paste it to a friend.") : undefined),
      () => toast("Sharing didn't work. Select the code and copy it instead."),
    );

  return (
    <Card>
      <AppText variant="secondary" centered>
        Your code
      </AppText>
      <AppText variant="title" role="none" centered selectable style={styles.code}>
        {code}
      </AppText>
      <Button label="Share code" icon="share" onPress={share} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3, marginBottom: space.sm },
});
