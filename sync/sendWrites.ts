import type { Services } from "@/services/Services";
import { useOutbox } from "@/stores/outbox";
import { ApiError } from "@coatcheck/core/api/errors";
import { UNKNOWN_INSTALL } from "@coatcheck/core/api/installs";
import { readServerCopy } from "./serverCopy";

// The purchase goes last: it can fail by itself, when a store is down.
const RESOURCES = ["prefs", "places", "purchase"] as const;

/** Sends the first queued write. False when none is left; rejects to be tried later. */
export async function sendNextWrite({
	backend,
	identity,
}: Services): Promise<boolean> {
	const installId = await identity.getInstallId();
	const {
		deletions: [deletion],
		settled,
	} = useOutbox.getState();
	if (deletion) {
		await backend.deleteInstall(deletion);
		useOutbox.setState(({ deletions }) => ({
			deletions: deletions.filter((id) => id !== deletion),
		}));
		return true;
	}

	const copy = readServerCopy();
	if (!copy) return false;

	const install = { installId, ...copy.install };
	if (settled.install !== JSON.stringify(install)) {
		await settle("install", install, async () => {
			const { isNew } = await backend.register(install);
			// The answer that said "new" may have been lost on an earlier try.
			if (isNew || settled.install === undefined)
				useOutbox.setState({ settled: {} });
		});
		return true;
	}

	for (const name of RESOURCES) {
		const body = copy[name];
		if (body && settled[name] !== JSON.stringify(body)) {
			await settle(name, body, () => backend.replace(installId, name, body));
			return true;
		}
	}
	return false;
}

async function settle(
	name: string,
	body: object,
	send: () => Promise<void>,
): Promise<void> {
	// An unanswered write may have landed, so the server's copy is now unknown.
	useOutbox.setState(({ settled: { [name]: _unknown, ...settled } }) => ({
		settled,
	}));
	try {
		await send();
	} catch (error) {
		const isForgotten =
			error instanceof ApiError && error.code === UNKNOWN_INSTALL;
		if (isForgotten) useOutbox.setState({ settled: {} });
		if (isForgotten || !isInvalid(error)) throw error;
	}
	useOutbox.setState(({ settled }) => ({
		settled: { ...settled, [name]: JSON.stringify(body) },
	}));
}

/** The same body would be refused again, so it must not hold up the others. */
function isInvalid(error: unknown): boolean {
	return (
		error instanceof ApiError && [400, 409, 413, 422].includes(error.status)
	);
}
