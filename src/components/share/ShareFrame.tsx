import { REFERRAL_BONUS_CHECKS } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardPhotoState } from "../../hooks/useCardPhoto";
import { useCopyText } from "../../hooks/useCopyText";
import { useSafeWindow } from "../../hooks/useSafeWindow";
import { useSendCard } from "../../hooks/useSendCard";
import type { ShareChoices } from "../../services/sharing/card";
import { cardSender } from "../../services/sharing/cardSender";
import { withLink, type InviteLink } from "../../services/sharing/words";
import { color, radius, size, space } from "../../styles/tokens";
import { IconButton } from "../common/IconButton";
import { Notice } from "../common/Notice";
import { OptionRow } from "../common/OptionRow";
import { Screen } from "../common/Screen";
import { TopBar } from "../common/TopBar";
import { ButtonRow } from "../result/ButtonRow";
import { CardPreview } from "./CardPreview";
import { ChoiceChips } from "./ChoiceChips";
import { StickerButtons } from "./StickerButtons";

type Props = {
  card: ReactNode;
  /** What the card says, for the clipboard and for screen readers. */
  text: string;
  /** Goes into the file's name. */
  name: string;
  link: InviteLink;
  /** The card's photos, by what they are called when there are two. */
  photos: Record<string, CardPhotoState>;
  choices: ShareChoices;
  onChoose(changes: Partial<ShareChoices>): void;
  /** The chips that choose among the forms of this card. */
  variants: ReactNode;
  /** Its other options. */
  children?: ReactNode;
};

/** The top bar, the buttons and the first options: the preview gets the rest of the window. */
const CONTROLS_HEIGHT = 410;
const MIN_PREVIEW_HEIGHT = 280;

const FORMATS = { story: "Story 9:16", post: "Post 4:5" };
const PICTURES = { photo: "Show all", hiddenFace: "Hide my face", palette: "No photo" };

/** The Share screen around any card. */
export function ShareFrame(props: Props): ReactNode {
  const { card, text, name, link, photos, choices, onChoose, variants, children } = props;
  const navigation = useNavigation();
  const window = useSafeWindow();
  const copy = useCopyText();
  const { format, picture, inviteCode } = choices;
  const { cardRef, send, sending } = useSendCard(name, format);
  const notices = new Set(Object.values(photos).flatMap(({ notice }) => notice ?? []));
  const room = {
    width: Math.min(window.width, size.column) - 2 * (space.gutter + space.sm),
    height: Math.max(window.height - CONTROLS_HEIGHT, MIN_PREVIEW_HEIGHT),
  };

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <TopBar title="Share" onBack={navigation.goBack}>
          <IconButton icon="content-copy" label="Copy as text" onPress={() => copy(withLink(text, link))} />
        </TopBar>
      }
      footer={
        <ButtonRow
          secondary={{ label: "Copy link", icon: "link", onPress: () => copy(link.url) }}
          primary={{
            label: cardSender.downloads ? "Download" : "Share card",
            icon: cardSender.downloads ? "download" : "ios-share",
            busy: sending || Object.values(photos).some(({ ready }) => !ready),
            onPress: send,
          }}
        />
      }
    >
      {[...notices].map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
      <View style={[styles.stage, { height: room.height + 2 * space.sm }]}>
        <CardPreview format={format} room={room} description={text} cardRef={cardRef}>
          {card}
        </CardPreview>
      </View>
      {variants}
      <ChoiceChips label="Size" options={FORMATS} value={format} onChange={(format) => onChoose({ format })} />
      <ChoiceChips label="Photo" options={PICTURES} value={picture} onChange={(picture) => onChoose({ picture })} />
      <StickerButtons photos={photos} />
      {children}
      <OptionRow
        role="checkbox"
        icon="card-giftcard"
        title="Add my invite code"
        subtitle={`${REFERRAL_BONUS_CHECKS} bonus checks for you and a friend`}
        selected={inviteCode}
        onPress={() => onChoose({ inviteCode: !inviteCode })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingTop: 0, paddingBottom: 0 },
  stage: { alignItems: "center", justifyContent: "center", borderRadius: radius.card, backgroundColor: color.card },
});
