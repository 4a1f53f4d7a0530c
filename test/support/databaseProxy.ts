import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A loopback relay to PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl) {
	const target = new URL(databaseUrl);
	const sockets = new Set();
	let state = "open";

	function relay(from, to) {
		sockets.add(from);
		from.on("data", (bytes) => state === "open" && to.write(bytes));
		from.on("error", () => {});
		from.on("close", () => sockets.delete(from) && to.destroy());
	}
	const server = createServer((client) => {
		if (state === "cut") return client.destroy();
		const database = connect(Number(target.port || 5432), target.hostname);
		relay(client, database);
		relay(database, client);
	}).listen(0, "127.0.0.1");
	await once(server, "listening");

	function cut() {
		state = "cut";
		for (const socket of sockets) socket.destroy();
	}
	const host = `127.0.0.1:${server.address().port}`;
	return {
		url: Object.assign(new URL(databaseUrl), { host }).href,
		/** As a crash does: every connection drops. */
		cut,
		/** As a broken network does: connections stay, and nothing arrives. */
		silence: () => (state = "silent"),
		restore: () => (state = "open"),
		async close() {
			cut();
			await once(server.close(), "close");
		},
	};
}
