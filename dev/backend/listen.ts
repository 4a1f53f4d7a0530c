import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface Listening {
	url: string;
	close(): Promise<void>;
}

/** By default on a free loopback port. */
export async function listen(
	handler: RequestListener,
	{ port = 0, host = "127.0.0.1" }: { port?: number; host?: string } = {},
): Promise<Listening> {
	const server = createServer(handler).listen(port, host);
	await once(server, "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		async close() {
			server.close().closeAllConnections();
			await once(server, "close");
		},
	};
}
