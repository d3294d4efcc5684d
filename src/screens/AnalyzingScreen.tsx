export const AnalyzingScreen = (): null => null;
