export type Plan = { id: string; title: string; price: string };

/** Proof of a subscription. Only the server can turn it into Premium. */
export type Entitlement = { receipt: string };

/** The app stores' billing. Each call rejects with an `AppError` when the store fails. */
export type BillingService = {
  getPlans(): Promise<Plan[]>;
  /** Null when the user backs out. */
  purchase(planId: string): Promise<Entitlement | null>;
  /** Asks the store for an earlier purchase. Null when there is none. */
  restore(): Promise<Entitlement | null>;
  /** What this device already knows of, without asking the user anything. */
  getEntitlement(): Promise<Entitlement | null>;
};
