import { create } from "zustand";
import type * as Chunk from "./chunk";

interface ChunkState {
	chunk: typeof Chunk | null;
	hasFailed: boolean;
}

/**
 * The charts' code, which Home's launch does without. Not React.lazy: that keeps
 * a failed load for good, and shows its fallback even for code that has arrived.
 */
export const useChunk = create<ChunkState>(() => ({
	chunk: null,
	hasFailed: false,
}));

export async function loadChunk(): Promise<void> {
	if (useChunk.getState().chunk) return;
	useChunk.setState({ hasFailed: false });
	try {
		useChunk.setState({ chunk: await import("./chunk") });
	} catch {
		useChunk.setState({ hasFailed: true });
	}
}
