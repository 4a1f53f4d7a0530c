/** Neighbouring hours that share a value, by their first and last index. */
export interface Stretch<Value> {
	value: Value;
	first: number;
	last: number;
}

export function findStretches<Value>(
	values: readonly Value[],
): Stretch<Value>[] {
	const stretches: Stretch<Value>[] = [];
	values.forEach((value, index) => {
		const open = stretches.at(-1);
		if (open && open.value === value) open.last = index;
		else stretches.push({ value, first: index, last: index });
	});
	return stretches;
}
