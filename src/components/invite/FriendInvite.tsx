import { REFERRAL_BONUS_CHECKS, scoreToBeat, type Invite } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useToast } from "../../contexts/ToastContext";
import { useUser } from "../../contexts/UserContext";
import { useRedeemCode } from "../../hooks/useAccount";
import { hasCode, hasStatus, messageOf } from "../../services/errors";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ErrorText } from "../common/ErrorText";
import { IconButton } from "../common/IconButton";

type Props = { invite: Invite };

/** On Home: the score to beat, and the offer to redeem the link's code. */
export function FriendInvite({ invite }: Props): ReactNode {
  const { invites } = useServices();
  const toast = useToast();
  const redeem = useRedeemCode();
  const navigation = useNavigation();
  const { referredBy } = useUser();

  // A link can arrive on any screen, and leaving that one could cost the user a photo.
  useEffect(() => {
    if (!navigation.isFocused()) toast("Your friend's invite is waiting on Home.");
  }, [navigation, toast]);

  const code = invite.code === referredBy ? undefined : invite.code;
  const score = scoreToBeat(invite);
  if (!code && !score) return null;
  const refused = hasCode(redeem.error, "invalid_input") || hasStatus(redeem.error, 404, 409);
  const offered = refused ? undefined : code;

  function onSuccess(): void {
    invites.dropCode();
    toast(`Code redeemed. You both get ${REFERRAL_BONUS_CHECKS} bonus checks once you've finished a check.`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="heading">{score ? `Beat your friend's ${score}` : "A friend invited you"}</AppText>
          <AppText variant="secondary">
            {offered
              ? `Their code gives you both ${REFERRAL_BONUS_CHECKS} bonus checks.`
              : "Your own score is one photo away."}
          </AppText>
        </View>
        <IconButton icon="close" label="Dismiss the invite" onPress={invites.dismiss} style={styles.dismiss} />
      </View>
      <ErrorText message={redeem.error && `The link's code wasn't redeemed. ${messageOf(redeem.error)}`} />
      {offered && (
        <Button
          label="Redeem the code"
          kind="dark"
          busy={redeem.isPending}
          onPress={() => redeem.mutate(offered, { onSuccess })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: color.accentTint },
  row: { flexDirection: "row" },
  words: { flex: 1, gap: space.xs },
  dismiss: { marginTop: -space.md, marginRight: -space.md },
});
