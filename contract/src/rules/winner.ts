export const TIE_MARGIN = 2;

export function pickWinner(totalA: number, totalB: number): "A" | "B" | "tie" {
  if (Math.abs(totalA - totalB) <= TIE_MARGIN) return "tie";
  return totalA > totalB ? "A" : "B";
}
