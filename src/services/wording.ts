export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Such as "Navy blazer, white tee". */
export const namesOf = (things: { name: string }[]): string => capitalized(things.map(({ name }) => name).join(", "));
