import type { Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../contexts/UserContext";
import { useCopyText } from "../../hooks/useCopyText";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { useSafeWindow } from "../../hooks/useSafeWindow";
import { useSendCard } from "../../hooks/useSendCard";
import { useShareChoices } from "../../hooks/useShareChoices";
import { pictureToShow, resultAsText } from "../../services/sharing/card";
import { cardSender } from "../../services/sharing/cardSender";
import { color, radius, size, space } from "../../styles/tokens";
import { Notice } from "../common/Notice";
import { Screen } from "../common/Screen";
import { TopBar } from "../common/TopBar";
import { ButtonRow } from "../result/ButtonRow";
import { CardPreview } from "./CardPreview";
import { ShareOptions } from "./ShareOptions";

type Props = { check: Check };

/** The top bar, the options and the buttons: the preview gets the rest of the window. */
const CONTROLS_HEIGHT = 380;
const MIN_PREVIEW_HEIGHT = 300;

export function ShareView({ check }: Props): ReactNode {
  const navigation = useNavigation();
  const window = useSafeWindow();
  const { referralCode } = useUser();
  const copy = useCopyText();
  const [choices, choose] = useShareChoices();
  const { cardRef, send, sending } = useSendCard(check, choices.format);
  const { uri, missing } = usePhotoUri(check.imageUrl, check.thumbnailUrl);
  const [photoDrawn, setPhotoDrawn] = useState(false);
  const [photoBroken, setPhotoBroken] = useState(false);

  const faceFound = check.headBox !== null;
  const { picture, reason } = pictureToShow(choices.picture, { photo: !missing && !photoBroken, face: faceFound });
  const photo =
    picture === "palette"
      ? undefined
      : { uri, hideFace: picture === "hiddenFace", onDrawn: setPhotoDrawn, onError: () => setPhotoBroken(true) };
  const inviteCode = choices.inviteCode ? referralCode : undefined;
  const room = {
    width: Math.min(window.width, size.column) - 2 * (space.gutter + space.md),
    height: Math.max(window.height - CONTROLS_HEIGHT, MIN_PREVIEW_HEIGHT),
  };

  return (
    <Screen
      contentStyle={styles.content}
      header={<TopBar title="Share" onBack={navigation.goBack} />}
      footer={
        <ButtonRow
          secondary={{ label: "Copy as text", onPress: () => copy(resultAsText(check, inviteCode)) }}
          primary={{
            label: cardSender.downloads ? "Download" : "Share card",
            icon: cardSender.downloads ? "download" : "ios-share",
            busy: sending || (photo && !photoDrawn),
            onPress: send,
          }}
        />
      }
    >
      {reason && <Notice message={reason} />}
      <View style={[styles.stage, { height: room.height + 2 * space.md }]}>
        <CardPreview {...{ check, photo, inviteCode, room, cardRef }} format={choices.format} />
      </View>
      <ShareOptions choices={choices} faceFound={faceFound} onChange={choose} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: 0, paddingBottom: 0 },
  stage: { alignItems: "center", justifyContent: "center", borderRadius: radius.card, backgroundColor: color.toggle },
});
