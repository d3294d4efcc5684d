export const EmailCodeScreen = (): null => null;
