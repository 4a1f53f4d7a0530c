import { dropFailedSave } from "./storageHealth";

/** Tabs share their storage: one that missed a change would later write over it. */
export function onWriteByOtherTab(key: string, handler: () => void): void {
	window.addEventListener("storage", (event) => {
		if (event.key !== key) return;
		dropFailedSave(key);
		handler();
	});
}
