import { create } from "zustand";

/** The storage keys whose last write failed, as on a full disk. */
export const useStorageHealth = create<{ unsaved: string[] }>(() => ({
	unsaved: [],
}));

/** Turns a failed write into a notice on screen; the app goes on from memory. */
export async function trackSave(
	key: string,
	write: Promise<void>,
): Promise<void> {
	const hasFailed = await write.then(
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
