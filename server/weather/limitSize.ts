/** The same reply, but reading it fails past `maxMB`, unpacked. */
export function limitSize(response: Response, maxMB: number): Response {
	let size = 0;
	const counter = new TransformStream<Uint8Array, Uint8Array>({
		transform(chunk, output) {
			size += chunk.length;
			if (size > maxMB * 1e6) throw new Error(`The reply is over ${maxMB} MB`);
			output.enqueue(chunk);
		},
	});
	return new Response(response.body?.pipeThrough(counter), response);
}
