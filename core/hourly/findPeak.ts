/** The first item with the highest score. There must be at least one. */
export function findPeak<Item>(
	items: readonly Item[],
	score: (item: Item) => number | null,
): Item {
	return items.reduce((peak, item) =>
		(score(item) ?? -Infinity) > (score(peak) ?? -Infinity) ? item : peak,
	);
}
