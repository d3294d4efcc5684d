import { FREE_CHECKS_PER_DAY } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { OptionRow } from "../components/common/OptionRow";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { Section } from "../components/common/Section";
import { TopBar } from "../components/common/TopBar";
import { DeleteAccount } from "../components/settings/DeleteAccount";
import { NameSetting } from "../components/settings/NameSetting";
import { RelayAddress } from "../components/settings/RelayAddress";
import { ReminderSetting } from "../components/settings/ReminderSetting";
import { VoiceSetting } from "../components/settings/VoiceSetting";
import { useMe } from "../hooks/useMe";
import { useSignOut } from "../hooks/useSession";
import type { ScreenProps } from "../navigation/routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const signOut = useSignOut();
  return (
    <Screen header={<TopBar title="Settings" onBack={navigation.goBack} />}>
      <QueryView query={useMe()}>
        {({ email, isPremium }) => (
          <>
            <NameSetting />
            <Section title="Default voice">
              <VoiceSetting />
            </Section>
            <Section title="Notifications">
              <ReminderSetting />
            </Section>
            <Section title="Account">
              <OptionRow
                icon="workspace-premium"
                title={isPremium ? "Premium" : "Get Premium"}
                subtitle={isPremium ? "Active" : `Free plan: ${FREE_CHECKS_PER_DAY} checks a day`}
                chevron
                onPress={() => navigation.navigate("Paywall")}
              />
              <RelayAddress />
              <OptionRow icon="logout" title="Sign out" subtitle={email ?? undefined} onPress={signOut} />
              <DeleteAccount />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
