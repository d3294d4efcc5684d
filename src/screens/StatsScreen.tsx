export const StatsScreen = (): null => null;
