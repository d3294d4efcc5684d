export const ChallengeScreen = (): null => null;
