import { create } from "zustand";

/** The storage keys whose last write failed, as on a full disk. */
export const useStorageHealth = create<{ unsaved: string[] }>(() => ({
	unsaved: [],
}));

const latestWrites = new Map<string, () => Promise<void>>();

/** Turns a failed write into a notice on screen; the app goes on from memory. */
export async function trackSave(
	key: string,
	write: () => Promise<void>,
): Promise<void> {
	latestWrites.set(key, write);
	const hasFailed = await write().then(
		() => false,
		() => true,
	);
	const { unsaved } = useStorageHealth.getState();
	if (hasFailed === unsaved.includes(key)) return;
	useStorageHealth.setState({
		unsaved: hasFailed
			? [...unsaved, key]
			: unsaved.filter((each) => each !== key),
	});
}

export function retryFailedSaves(): void {
	const { unsaved } = useStorageHealth.getState();
	for (const [key, write] of latestWrites)
		if (unsaved.includes(key)) void trackSave(key, write);
}

/** For a key that holds something newer by now. */
export function dropFailedSave(key: string): void {
	void trackSave(key, async () => {});
}
