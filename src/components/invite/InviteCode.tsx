import { APP_NAME } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useToast } from "../../contexts/ToastContext";
import { useCopyText } from "../../hooks/useCopyText";
import { useInviteLink } from "../../hooks/useInviteLink";
import { shareText } from "../../services/shareText";
import { withLink } from "../../services/sharing/words";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ButtonRow } from "../result/ButtonRow";

type Props = { code: string };

export function InviteCode({ code }: Props): ReactNode {
  const toast = useToast();
  const copy = useCopyText();
  const link = useInviteLink(true);

  const share = (): Promise<void> =>
    shareText(withLink(`Rate your outfits with me on ${APP_NAME}.`, link)).then(
      (outcome) => (outcome === "copied" ? toast("Invite copied. Paste it to a friend.") : undefined),
      () => toast("Sharing didn't work. Use Copy link instead."),
    );

  return (
    <Card>
      <AppText variant="secondary" centered>
        Your code
      </AppText>
      <AppText variant="title" role="none" centered selectable style={styles.code}>
        {code}
      </AppText>
      <AppText variant="secondary" centered selectable style={styles.link}>
        {link.url}
      </AppText>
      <ButtonRow
        secondary={{ label: "Copy link", icon: "link", onPress: () => copy(link.url) }}
        primary={{ label: "Share code", icon: "share", onPress: share }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  link: { marginBottom: space.sm },
});
