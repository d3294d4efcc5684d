export const InviteScreen = (): null => null;
