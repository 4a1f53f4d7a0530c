import { pipeline, Readable, type Transform } from "node:stream";

/** Takes a stream's first chunks, together at least `length` long if it has that much. */
export async function takeOpening<Chunk extends { length: number }>(
	stream: AsyncIterable<Chunk>,
	length: number,
): Promise<{ opening: Chunk[]; rest: AsyncIterable<Chunk> }> {
	const iterator = stream[Symbol.asyncIterator]();
	const opening: Chunk[] = [];
	for (let seen = 0; seen < length;) {
		const { done, value } = await iterator.next();
		if (done) break;
		opening.push(value);
		seen += value.length;
	}
	return { opening, rest: { [Symbol.asyncIterator]: () => iterator } };
}

export async function* prepend<Chunk>(
	first: Chunk,
	rest: AsyncIterable<Chunk>,
): AsyncIterable<Chunk> {
	yield first;
	yield* rest;
}

/** A failure on either side reaches whoever reads the result. */
export function pipeThrough<Output>(
	input: AsyncIterable<string | Uint8Array>,
	transform: Transform,
): AsyncIterable<Output> {
	return pipeline(
		Readable.from(input, { objectMode: false }),
		transform,
		() => {},
	);
}
