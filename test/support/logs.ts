import { createLogger } from "@coatcheck/server/logger";

/** The server's real logger at its most talkative, writing to `lines`. */
export function recordLogs() {
	const lines = [];
	const logger = createLogger("debug", { write: (line) => lines.push(line) });
	const count = (text) => lines.filter((line) => line.includes(text)).length;
	return { logger, lines, count };
}
