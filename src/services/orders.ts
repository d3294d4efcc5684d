import { v4 as uuid } from "uuid";
import { AppError, hasCode, mayHaveArrived } from "./errors";
import { entries, type OpenOrder } from "./store/entries";
import type { LocalStore } from "./store/localStore";

/** A request for something that costs one check. */
export type Order<Product> = {
  kind: OpenOrder["kind"];
  /** Equal for two orders that would buy the same thing. */
  contents: unknown;
  send(id: string, signal: AbortSignal): Promise<Product>;
  /** What the server made for `id`, if anything. It costs nothing. */
  find(id: string, signal?: AbortSignal): Promise<Product | undefined>;
};

/** `earlier` is true when an earlier try had already paid for the product. */
export type Delivery<Product> = { product: Product; earlier: boolean };

type Buyer = { store: LocalStore; signal: AbortSignal; canPay(): Promise<boolean> };

const MOST_OPEN_ORDERS = 20;
const RECENT_MS = 60 * 60 * 1000;
const WATCH_EVERY_MS = 5000;

/** Orders whose result the user has not been shown, newest first. They outlive a restart. */
const openOrders = (store: LocalStore): OpenOrder[] => store.read(entries.openOrders) ?? [];

const without = (store: LocalStore, id: string): OpenOrder[] => openOrders(store).filter((open) => open.id !== id);

function earlierTry(store: LocalStore, { kind, contents }: Order<unknown>): OpenOrder | undefined {
  return openOrders(store).find((open) => open.kind === kind && open.contents === JSON.stringify(contents));
}

/** What an order that was sent and given up came to. */
export async function outcomeOf<Product>(store: LocalStore, order: Order<Product>): Promise<Product | undefined> {
  const open = earlierTry(store, order);
  return open && order.find(open.id);
}

/** Sends the order, and meanwhile asks after it, since its reply may be slow or lost when the work is done. */
async function sendAndWatch<Product>(order: Order<Product>, id: string, cancel: AbortSignal): Promise<Product> {
  const finished = new AbortController();
  const signal = AbortSignal.any([cancel, finished.signal]);
  const look = (): Promise<Product | undefined> => order.find(id, signal).catch(() => undefined);
  let watch: ReturnType<typeof setInterval> | undefined;
  const spotted = new Promise<Product>((resolve) => {
    watch = setInterval(() => look().then((product) => product && resolve(product)), WATCH_EVERY_MS);
  });
  try {
    return await Promise.race([order.send(id, signal), spotted]);
  } catch (error) {
    const product = mayHaveArrived(error) ? await look() : undefined;
    if (!product) throw error;
    return product;
  } finally {
    clearInterval(watch);
    finished.abort();
  }
}

/** Gives what an earlier try paid for if there is such a thing, and only otherwise spends a check. */
export async function placeOrder<Product>(order: Order<Product>, buyer: Buyer): Promise<Delivery<Product>> {
  const { store, signal, canPay } = buyer;

  function deliver(id: string, product: Product, earlier: boolean): Delivery<Product> {
    if (!signal.aborted) void store.write(entries.openOrders, without(store, id));
    return { product, earlier };
  }

  async function collect(open: OpenOrder | undefined): Promise<Delivery<Product> | undefined> {
    const product = open && (await order.find(open.id, signal));
    return product && deliver(open.id, product, true);
  }

  async function buy(id: string): Promise<Delivery<Product>> {
    const open = { id, kind: order.kind, contents: JSON.stringify(order.contents), sentAt: Date.now() };
    if (!signal.aborted)
      await store.write(entries.openOrders, [open, ...without(store, id)].slice(0, MOST_OPEN_ORDERS));
    return deliver(id, await sendAndWatch(order, id, signal), false);
  }

  const same = earlierTry(store, order);
  const paidFor = await collect(same);
  if (paidFor) return paidFor;

  if (!(await canPay())) {
    // The last check may have gone on a result that the user never saw, which Paywall must not hide.
    const last = openOrders(store).find(({ kind, sentAt }) => kind === order.kind && sentAt > Date.now() - RECENT_MS);
    const unseen = await collect(last);
    if (unseen) return unseen;
    throw new AppError("quota_exhausted", "You've used today's free checks.", 402);
  }

  if (!same) return buy(uuid());
  // The server charges an id once, so the earlier one is safe even if that try is still under way.
  return buy(same.id).catch((error: unknown) => {
    // It did finish, and the user has since deleted its result.
    if (!hasCode(error, "id_already_used", "check_not_found")) throw error;
    void store.write(entries.openOrders, without(store, same.id));
    return buy(uuid());
  });
}
