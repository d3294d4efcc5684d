import { PAID_INVITES_PER_MONTH, REFERRAL_BONUS_CHECKS } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { AppText } from "../components/common/AppText";
import { Card } from "../components/common/Card";
import { InfoRow } from "../components/common/InfoRow";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { FriendsCode } from "../components/invite/FriendsCode";
import { InviteCode } from "../components/invite/InviteCode";
import { useMe } from "../hooks/useMe";
import type { ScreenProps } from "../navigation/routes";

export function InviteScreen({ navigation }: ScreenProps<"Invite">): ReactNode {
  return (
    <Screen header={<TopBar title="Invite friends" onBack={navigation.goBack} />}>
      <QueryView query={useMe()}>
        {({ referralCode, invitesCounted, bonusChecks }) => (
          <>
            <AppText>
              When a friend redeems your code and finishes their first check, you each get {REFERRAL_BONUS_CHECKS} bonus
              checks. Up to {PAID_INVITES_PER_MONTH} invites count for you in any 30 days.
            </AppText>
            <InviteCode code={referralCode} />
            <Card>
              <InfoRow
                icon="group"
                title={`Invites counted: ${invitesCounted}`}
                detail={`Bonus checks left: ${bonusChecks}`}
              />
            </Card>
            <FriendsCode />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
