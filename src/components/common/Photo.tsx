import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { color } from "../../styles/tokens";

export type PhotoProps = Pick<
  ImageProps,
  "contentFit" | "contentPosition" | "blurRadius" | "onLoad" | "onDisplay" | "onError"
> & {
  /** Leave out when the photo is decoration, or inside a control that has its own label. */
  label?: string;
  /** Gives the photo its size and corners. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
};

type Props = PhotoProps & { uri: string | undefined };

/** A photo that is on this device. It is never copied to the image library's disk cache, which sign-out would miss. */
export function Photo({ uri, label, style, children, ...image }: Props): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          {...image}
          source={{ uri }}
          accessible={!!label}
          accessibilityLabel={label ?? ""}
          cachePolicy="memory"
          loading="eager"
          style={[StyleSheet.absoluteFill, !!image.blurRadius && styles.overscan]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: color.card },
  // A blur fades out at the edges, so those stay outside the frame.
  overscan: { transform: [{ scale: 1.25 }] },
});
