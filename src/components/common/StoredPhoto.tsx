import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { color, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Photo, type PhotoProps } from "./Photo";

type Props = PhotoProps & {
  /** A check's `imageUrl` or `thumbnailUrl`. */
  url: string;
  /** The other of the two, which may be on the device when `url` is not. */
  fallbackUrl?: string;
};

/** A photo on the server, shown from the device's cache when it is there. */
export function StoredPhoto({ url, fallbackUrl, children, ...photo }: Props): ReactNode {
  const { uri, missing } = usePhotoUri(url, fallbackUrl);
  return (
    <Photo {...photo} uri={uri}>
      {missing && (
        <View style={styles.missing}>
          <Icon name="hide-image" size={32} tint={color.inkSoft} />
          <AppText variant="caption" centered>
            Photo unavailable
          </AppText>
        </View>
      )}
      {children}
    </Photo>
  );
}

const styles = StyleSheet.create({
  missing: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center", gap: space.xs },
});
