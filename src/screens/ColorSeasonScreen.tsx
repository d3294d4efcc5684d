export const ColorSeasonScreen = (): null => null;
