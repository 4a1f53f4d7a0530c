/** Long enough that only a reply that never comes runs into it. */
export const PATIENT_MS = 30_000;

function sendPage(status) {
	return (request, response) => {
		response.writeHead(status, { "content-type": "text/html" });
		response.end(`<html><body>A proxy saw ${request.url}</body></html>`);
	};
}

function startReply(response, onSent?) {
	response.writeHead(200, { "content-type": "application/json" });
	response.write('{"na', onSent);
}

const dropConnection = ({ stream, socket }) =>
	(stream?.session ?? socket).destroy();

const FAULTS = {
	hang() {},
	stallMidReply: (_request, response) => startReply(response),
	drop: dropConnection,
	dropMidReply: (request, response) =>
		startReply(response, () => dropConnection(request)),
	page200: sendPage(200),
	page404: sendPage(404),
	page502: sendPage(502),
};

/** What a network does to any service. */
export const NETWORK_FAULTS = Object.keys(FAULTS);

/** Sends `{ status, body, headers }`, or plays one of `NETWORK_FAULTS`. */
export function play(reply, request, response) {
	if (typeof reply === "string") return FAULTS[reply](request, response);
	const { status, body, headers } = reply;
	response.writeHead(status, {
		"content-type": "application/json",
		...headers,
	});
	response.end(JSON.stringify(body));
}

/** Replies that a test lines up for a token or id, each played once. */
export function createScript() {
	const lines = new Map();
	return {
		answer: (key, ...replies) => void lines.set(key, replies),
		next: (key) => lines.get(key)?.shift(),
	};
}

/** A `fetch` that never leaves loopback: https://host/path becomes `url`/host/path. */
export function reroute(url) {
	return (address, init) => {
		const { host, pathname } = new URL(address);
		return fetch(`${url}/${host}${pathname}`, init);
	};
}
