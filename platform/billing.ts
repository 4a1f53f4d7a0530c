import type { Billing } from "@/services/Billing";

/** The web has no store: Plus is sold in the phone app. */
export const billing: Billing | null = null;
