import type { StoreVerdict } from "./StoreCheck";

/** One store's side of a `StoreCheck`. A call rejects when it gets no usable answer. */
export interface StoreClient {
	verify(proof: string): Promise<StoreVerdict>;
	recheck(id: string): Promise<StoreVerdict>;
}
