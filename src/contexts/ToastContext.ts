import { createContext, use } from "react";

export type ToastAction = { label: string; onPress(): void };

type ShowToast = (message: string, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast>(() => undefined);

/** Shows one line for a few seconds. An open sheet or dialog covers it, so those show their own messages. */
export const useToast = (): ShowToast => use(ToastContext);
