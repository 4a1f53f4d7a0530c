import { create } from "zustand";

/** The launch is over, so there is time to get other screens ready. */
export const useIsWarm = create<boolean>(() => false);
