import { createGunzip } from "node:zlib";
import { pipeThrough, prepend, takeOpening } from "./streams";

const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
const MAX_FILE_GB = 2;

async function unzip(
	bytes: AsyncIterable<Uint8Array>,
): Promise<AsyncIterable<Uint8Array>> {
	const { opening, rest } = await takeOpening(bytes, GZIP_MAGIC.length);
	const start = Buffer.concat(opening);
	const whole = prepend(start, rest);
	const isGzip = start.subarray(0, GZIP_MAGIC.length).equals(GZIP_MAGIC);
	return isGzip ? pipeThrough(whole, createGunzip()) : whole;
}

/** The text of a plain or gzip file. Bytes that don't fit the encoding are an error. */
export async function* readText(
	bytes: AsyncIterable<Uint8Array>,
	encoding: string,
): AsyncIterable<string> {
	const decoder = new TextDecoder(encoding, { fatal: true });
	let size = 0;
	try {
		for await (const chunk of await unzip(bytes)) {
			size += chunk.length;
			if (size > MAX_FILE_GB * 1e9)
				throw new Error(`The file is over ${MAX_FILE_GB} GB. Split it.`);
			yield decoder.decode(chunk, { stream: true });
		}
		yield decoder.decode();
	} catch (cause) {
		const { code, message } = cause as NodeJS.ErrnoException;
		if (code === "ERR_ENCODING_INVALID_ENCODED_DATA")
			throw new Error(
				`The file is not ${encoding} text. Save it as CSV in UTF-8, or name its encoding, such as --encoding latin1.`,
				{ cause },
			);
		if (String(code).startsWith("Z_"))
			throw new Error(`The gzip data is damaged: ${message}.`, { cause });
		throw cause;
	}
}
