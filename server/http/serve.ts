import { SECOND_MS } from "@coatcheck/core/time/durations";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

const ARRIVAL_TIMEOUT_MS = 15 * SECOND_MS;
/** Past the minute that load balancers keep a connection, so that they close it first. */
const KEEP_ALIVE_MS = 65 * SECOND_MS;
const DRAIN_MS = 10 * SECOND_MS;
const IDLE_SWEEP_MS = 50;

export interface Serving {
	port: number;
	/** Takes no new requests, and lets those under way finish. */
	close(): Promise<void>;
}

export async function serve(
	app: RequestListener,
	address: { port: number; host?: string },
): Promise<Serving> {
	const timeouts = {
		requestTimeout: ARRIVAL_TIMEOUT_MS,
		connectionsCheckingInterval: SECOND_MS,
		keepAliveTimeout: KEEP_ALIVE_MS,
	};
	const server = createServer(timeouts, app).listen(address);
	await once(server, "listening");
	return {
		port: (server.address() as AddressInfo).port,
		async close() {
			const sweep = setInterval(
				() => server.closeIdleConnections(),
				IDLE_SWEEP_MS,
			);
			const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
			await once(server.close(), "close");
			clearInterval(sweep);
			clearTimeout(deadline);
		},
	};
}
