import { launchHeadless } from "@/test/support/headlessApp";
import { expect, test, vi } from "vitest";

vi.mock("react-native", () => ({ Platform: { select: ({ ios }) => ios } }));

/** `server.answer` may reject a write; `server.writes` lists every one tried. */
async function launch(stores?, unreadable?) {
	const { services, readStore, storage, disk } = await launchHeadless(stores);
	storage.getItem.mockImplementation(async (key) => {
		if (key === `coatcheck.${unreadable}`) throw new Error("Disk I/O error");
		return disk.get(key);
	});
	const server = { writes: [], bodies: {}, isNew: false, answer: () => {} };
	async function receive(name, body) {
		server.writes.push(name);
		server.bodies[name] = body;
		await server.answer(name);
		return { isNew: server.isNew };
	}
	services.backend = {
		register: (body) => receive("install", body),
		replace: (_id, name, body) => receive(name, body),
		deleteInstall: (id) => receive("delete", id),
	};
	await (await import("@/runtime/restoreState")).restoreState(services);
	const { startWriteQueue } = await import("./writeQueue");
	const { useSettings } = await import("@/stores/settings");
	const { ApiError } = await import("@coatcheck/core/api/errors");
	return {
		server,
		services,
		readStore,
		refuse: (status, code) => Promise.reject(new ApiError(status, code, "")),
		async start() {
			startWriteQueue(services);
			await wait(0);
		},
		async change(settings) {
			server.writes = [];
			useSettings.setState(settings);
			await wait(0);
		},
	};
}

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);
const unreachable = () => Promise.reject(new Error("Network Error"));

test("it registers first, then sends only what the server needs and lacks", async () => {
	const { server, start, change } = await launch();
	await start();
	expect(server.writes).toEqual(["install", "prefs", "places"]);
	await change({ theme: "light" });
	expect(server.writes).toEqual([]);
	await change({ clock: "12h" });
	expect(server.writes).toEqual(["prefs"]);
});

test("it backs off, and the latest state arrives in the end", async () => {
	const { server, start, change } = await launch();
	await start();
	server.answer = unreachable;
	await change({ windUnit: "mph" });
	await change({ windUnit: "ms" });
	await wait(600);
	expect(server.writes.length).toBeLessThan(14);

	Object.assign(server, { writes: [], answer: () => {} });
	await wait(600);
	expect(server.writes).toEqual(["prefs"]);
	expect(server.bodies.prefs.windUnit).toBe("ms");
});

test("undoing a write whose answer was lost is sent too", async () => {
	const { server, start, change } = await launch();
	await start();
	server.answer = unreachable;
	await change({ windUnit: "mph" });
	await change({ windUnit: "kmh" });
	expect(server.bodies.prefs.windUnit).toBe("kmh");
});

test("a queued write survives a restart", async () => {
	const first = await launch();
	await first.start();
	first.server.answer = unreachable;
	await first.change({ clock: "12h" });

	const second = await launch({
		outbox: first.readStore("outbox"),
		settings: first.readStore("settings"),
	});
	await second.start();
	expect(second.server.writes).toEqual(["prefs"]);
});

test("an invalid write is tried once and blocks no other", async () => {
	const { server, start, refuse } = await launch();
	server.answer = (name) => name === "prefs" && refuse(400, "invalid_input");
	await start();
	await wait(600);
	expect(server.writes).toEqual(["install", "prefs", "places"]);
});

test("a server that forgot the install gets all of it again", async () => {
	const { server, start, change, refuse } = await launch();
	await start();
	server.answer = () =>
		!server.writes.includes("install") && refuse(404, "unknown_install");
	await change({ clock: "12h" });
	await wait(1);
	expect(server.writes).toEqual(["prefs", "install", "prefs", "places"]);
});

test.each([
	[false, ["install"]],
	[true, ["install", "prefs", "places"]],
])(
	"each launch resends the push token; install new to the server: %s",
	async (isNew, writes) => {
		const install = { firstLaunchAt: 1, isOnboarded: true, pushToken: "abc" };
		const first = await launch({ install });
		await first.start();
		const second = await launch({ install, outbox: first.readStore("outbox") });
		second.server.isNew = isNew;
		await second.start();
		expect(second.server.writes).toEqual(writes);
	},
);

test("a deletion is retried until it succeeds, even before onboarding", async () => {
	const id = crypto.randomUUID();
	const { server, start, readStore } = await launch({
		install: {},
		outbox: { deletions: [id] },
	});
	server.answer = () => server.writes.length < 3 && unreachable();
	await start();
	await wait(600);
	expect(server.writes).toEqual(["delete", "delete", "delete"]);
	expect(server.bodies.delete).toBe(id);
	expect(readStore("outbox").deletions).toEqual([]);
});

test("a write that is answered after Delete all data leaves no trace", async () => {
	const { server, start, readStore, services } = await launch();
	const { deleteAllData } = await import("@/runtime/deleteAllData");
	server.answer = (name) => name === "places" && deleteAllData(services);
	await start();
	expect(server.writes).toEqual(["install", "prefs", "places", "delete"]);
	expect(readStore("outbox")).toEqual({ settled: {}, deletions: [] });
});

test.each([
	["places", ["install", "prefs"]],
	["notifications", ["install", "places"]],
	["settings", ["install", "places"]],
])(
	"%s that could not be read are not replaced by defaults on the server",
	async (name, writes) => {
		const { server, start } = await launch({}, name);
		await start();
		expect(server.writes).toEqual(writes);
	},
);
