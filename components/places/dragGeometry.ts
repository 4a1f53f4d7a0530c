/** A row in the hand. */
export interface Drag {
	from: number;
	/** How far it has been pulled down. */
	offset: number;
}

function sum(heights: number[]): number {
	"worklet";
	return heights.reduce((total, height) => total + height, 0);
}

/** A row takes a neighbour's place once it covers half of it. */
export function findDropIndex(
	heights: number[],
	{ from, offset }: Drag,
): number {
	"worklet";
	const ahead =
		offset > 0 ? heights.slice(from + 1) : heights.slice(0, from).reverse();
	const passed = ahead.filter(
		(height, index) =>
			Math.abs(offset) > sum(ahead.slice(0, index)) + height / 2,
	);
	return from + Math.sign(offset) * passed.length;
}

/** How far a row is drawn from its place: the held one follows, the passed ones make room. */
export function measureShift(
	heights: number[],
	drag: Drag,
	index: number,
): number {
	"worklet";
	const { from, offset } = drag;
	if (index === from) {
		const above = sum(heights.slice(0, from));
		const below = sum(heights.slice(from + 1));
		return Math.max(-above, Math.min(below, offset));
	}
	const to = findDropIndex(heights, drag);
	const isPassed = Math.min(from, to) <= index && index <= Math.max(from, to);
	return isPassed ? Math.sign(from - to) * (heights[from] ?? 0) : 0;
}
