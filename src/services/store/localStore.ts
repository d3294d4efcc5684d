import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { entries } from "./entries";

const STORE_VERSION = 1;
const NAMESPACE = "outfit-rating/";

/** Names one stored value and says what it must look like. */
export type Entry<Value> = { key: string; schema: z.ZodType<Value> };

/** Reads come from memory. Writes reach memory at once and the device's storage when their promise resolves. */
export type LocalStore = {
  /** Undefined for an entry that is absent or unreadable. */
  read<Value>(entry: Entry<Value>): Value | undefined;
  write<Value>(entry: Entry<Value>, value: Value): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Every key that starts with `prefix`, with the length of its stored text. */
  list(prefix: string): { key: string; length: number }[];
  /** Leaves only the local purchase, which stands for an app store's record and so outlives a session. */
  clear(): Promise<void>;
};

type Slot = { text: string; parsed?: { value: unknown } };

const envelopeSchema = z.object({ version: z.literal(STORE_VERSION), value: z.unknown() });

function parse<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

// The server has everything that is stored here, so a full or failing disk must not stop the app.
const warn = (error: unknown): void => console.warn("The device's store failed", error);

async function loadSlots(): Promise<Map<string, Slot>> {
  const slots = new Map<string, Slot>();
  const names = (await AsyncStorage.getAllKeys().catch(warn)) ?? [];
  await Promise.all(
    names
      .filter((name) => name.startsWith(NAMESPACE))
      .map(async (name) => {
        const text = await AsyncStorage.getItem(name).catch(warn);
        slots.set(name.slice(NAMESPACE.length), { text: text ?? "" });
      }),
  );
  return slots;
}

export async function openLocalStore(): Promise<LocalStore> {
  const slots = await loadSlots();

  async function remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    keys.forEach((key) => slots.delete(key));
    await AsyncStorage.multiRemove(keys.map((key) => NAMESPACE + key)).catch(warn);
  }

  return {
    read<Value>({ key, schema }: Entry<Value>) {
      const slot = slots.get(key);
      if (!slot) return undefined;
      slot.parsed ??= { value: parse(schema, slot.text) };
      return slot.parsed.value as Value | undefined;
    },
    async write({ key }, value) {
      const text = JSON.stringify({ version: STORE_VERSION, value });
      if (slots.get(key)?.text === text) return;
      slots.set(key, { text, parsed: { value } });
      await AsyncStorage.setItem(NAMESPACE + key, text).catch(warn);
    },
    remove,
    list: (prefix) =>
      [...slots].filter(([key]) => key.startsWith(prefix)).map(([key, { text }]) => ({ key, length: text.length })),
    clear: () => remove([...slots.keys()].filter((key) => key !== entries.localPurchase.key)),
  };
}
