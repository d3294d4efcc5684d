import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { LocalPhoto } from "../../services/photos/types";
import { radius } from "../../styles/tokens";
import { Photo } from "../common/Photo";
import { StoredPhoto } from "../common/StoredPhoto";

type Props = { stored?: Pick<Check, "imageUrl" | "thumbnailUrl">; local?: LocalPhoto; children?: ReactNode };

export function SlotPhoto({ stored, local, children }: Props): ReactNode {
  const look = { children, contentFit: "contain", style: styles.photo } as const;
  if (!stored) return <Photo {...look} uri={local?.uri} />;
  return <StoredPhoto {...look} url={stored.thumbnailUrl} fallbackUrl={stored.imageUrl} />;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 4, alignItems: "center", justifyContent: "center", borderRadius: radius.card },
});
