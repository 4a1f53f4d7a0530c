/** A closed page gets no positions. */
export function createBackgroundLocator(): null {
	return null;
}
