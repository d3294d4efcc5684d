import { CameraView, type CameraType } from "expo-camera";
import { useEffect, useEffectEvent, useRef, useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCountdown } from "../../hooks/useCountdown";
import type { PhotoSource } from "../../hooks/usePhotoSource";
import { color, font, radius, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { FrameGuide } from "./FrameGuide";
import { Shutter } from "./Shutter";

type Props = ComponentProps<typeof FrameGuide> & {
  facing: CameraType;
  timerSeconds: number;
  source: PhotoSource;
  onFlip(): void;
  onFailure(): void;
  header: ReactNode;
  /** Goes above the preview, and scrolls with it. The controls stay in view. */
  children: ReactNode;
};

/** On Android, a camera that another app holds reports nothing at all. */
const START_TIMEOUT_MS = 15_000;

export function Viewfinder(props: Props): ReactNode {
  const { subject, facing, timerSeconds, source, onFlip, onFailure, header, children } = props;
  const [ready, setReady] = useState(false);
  const camera = useRef<CameraView>(null);
  const { secondsLeft, start, stop } = useCountdown(() => camera.current && source.shoot(camera.current));
  const counting = secondsLeft !== undefined;
  const side = { disabled: counting || source.busy, style: styles.side };
  useAnnouncement(secondsLeft?.toString());

  const giveUp = useEffectEvent(onFailure);
  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(() => giveUp(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  const controls = (
    <View style={styles.controls}>
      <IconButton icon="photo-library" label="Choose from gallery" onPress={source.openGallery} {...side} />
      <Shutter counting={counting} busy={source.busy || !ready} onPress={counting ? stop : () => start(timerSeconds)} />
      <IconButton icon="flip-camera-android" label="Flip camera" onPress={onFlip} {...side} />
    </View>
  );

  return (
    <Screen header={header} footer={controls} contentStyle={styles.content}>
      {children}
      <View style={styles.preview}>
        <CameraView
          ref={camera}
          facing={facing}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
        <FrameGuide subject={subject} />
        {counting && (
          <View style={styles.countdown}>
            <AppText role="timer" allowFontScaling={false} style={styles.seconds}>
              {secondsLeft}
            </AppText>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  preview: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: color.ink,
    overflow: "hidden",
  },
  // Large enough to read from across a room.
  countdown: {
    width: 168,
    height: 168,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: color.accent,
  },
  seconds: { fontFamily: font.bold, fontSize: 104, lineHeight: 128 },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-around", paddingHorizontal: space.sm },
  side: { width: size.button, height: size.button, backgroundColor: color.card },
});
