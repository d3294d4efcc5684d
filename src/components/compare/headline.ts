import { OCCASION_LABELS, type Comparison } from "@outfit-rating/contract";

export const headlineOf = ({ winner, occasion }: Comparison): string =>
  `${winner === "tie" ? "It's a tie" : `Outfit ${winner} wins`} for ${OCCASION_LABELS[occasion]}`;
