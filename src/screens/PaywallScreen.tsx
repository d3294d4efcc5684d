import { FREE_CHECKS_PER_DAY, hasCheckToSpend, REFERRAL_BONUS_CHECKS } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { MessageView } from "../components/common/MessageView";
import { OptionRow } from "../components/common/OptionRow";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { Benefits } from "../components/paywall/Benefits";
import { PlanPicker } from "../components/paywall/PlanPicker";
import { useUser } from "../contexts/UserContext";
import { usePlans } from "../hooks/useBilling";
import type { ScreenProps } from "../navigation/routes";
import { describeReset } from "../services/allowance";

export function PaywallScreen({ navigation }: ScreenProps<"Paywall">): ReactNode {
  const user = useUser();
  const plans = usePlans();
  const header = <TopBar title="Premium" onBack={navigation.goBack} />;

  if (user.isPremium) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <MessageView icon="workspace-premium" title="You have Premium" />
        <Benefits />
      </Screen>
    );
  }

  const invite = (
    <OptionRow
      icon="group-add"
      title="Or invite a friend"
      subtitle={`You each get ${REFERRAL_BONUS_CHECKS} checks, free.`}
      chevron
      onPress={() => navigation.navigate("Invite")}
    />
  );

  return (
    <Screen header={header} footer={invite}>
      {!hasCheckToSpend(user) && (
        <AppText>
          You&apos;ve used today&apos;s free checks. You get {FREE_CHECKS_PER_DAY} more at{" "}
          {describeReset(user.checksResetAt)}.
        </AppText>
      )}
      <Benefits />
      <QueryView query={plans}>{(offered) => <PlanPicker plans={offered} />}</QueryView>
    </Screen>
  );
}
