import { REFERRAL_BONUS_CHECKS } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../components/common/IconButton";
import { OptionRow } from "../components/common/OptionRow";
import { Screen } from "../components/common/Screen";
import { StaleNotice } from "../components/common/StaleNotice";
import { TopBar } from "../components/common/TopBar";
import { ChallengeCard } from "../components/home/ChallengeCard";
import { CheckInvitation } from "../components/home/CheckInvitation";
import { TodayFigures } from "../components/home/TodayFigures";
import { FriendInvite } from "../components/invite/FriendInvite";
import { useUser } from "../contexts/UserContext";
import { useInvite } from "../hooks/useInvite";
import { useRefreshOnFocus } from "../hooks/useRefreshOnFocus";
import { useStats } from "../hooks/useStats";
import { space } from "../styles/tokens";

const WAYS_ON = [
  { route: "Compare", icon: "compare", title: "Compare", subtitle: "Two outfits, one winner" },
  { route: "ColorSeason", icon: "palette", title: "Color season", subtitle: "Find the colors that suit you" },
  {
    route: "Invite",
    icon: "card-giftcard",
    title: "Invite friends",
    subtitle: `You each get ${REFERRAL_BONUS_CHECKS} bonus checks`,
  },
] as const;

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const invite = useInvite();
  const { data: stats, error } = useStats();
  useRefreshOnFocus();

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <TopBar title={user.displayName ? `Hi, ${user.displayName}` : "Outfit Rating"}>
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate("Settings")} />
        </TopBar>
      }
    >
      <StaleNotice error={error} />
      {invite && <FriendInvite key={invite.code} invite={invite} />}
      <CheckInvitation
        isFirst={stats?.checkCount === 0}
        onStart={() => navigation.navigate("Capture", { goal: "check", occasion: invite?.occasion })}
      />
      <TodayFigures user={user} streak={stats?.currentStreak} />
      <ChallengeCard onPress={() => navigation.navigate("Challenge")} />
      {WAYS_ON.map(({ route, ...row }) => (
        <OptionRow key={route} {...row} chevron onPress={() => navigation.navigate(route)} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
