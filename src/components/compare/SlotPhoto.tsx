import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Outfit } from "../../hooks/useComparison";
import { radius } from "../../styles/tokens";
import { Photo } from "../common/Photo";
import { StoredPhoto } from "../common/StoredPhoto";

type Props = { outfit: Outfit | undefined; label?: string; children?: ReactNode };

export function SlotPhoto({ outfit, ...props }: Props): ReactNode {
  const look = { ...props, contentFit: "contain", style: styles.photo } as const;
  if (!outfit?.check) return <Photo {...look} uri={outfit?.photo.uri} />;
  return <StoredPhoto {...look} url={outfit.check.thumbnailUrl} fallbackUrl={outfit.check.imageUrl} />;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 4, alignItems: "center", justifyContent: "center", borderRadius: radius.card },
});
