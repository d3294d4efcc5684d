export const ResultScreen = (): null => null;
