import type { Services } from "@/services/Services";
import { useOutbox } from "@/stores/outbox";
import { ApiError } from "@coatcheck/core/api/errors";
import { UNKNOWN_INSTALL } from "@coatcheck/core/api/installs";
import { readServerCopy } from "./serverCopy";

// The purchase goes last: it can fail by itself, when a store is down.
const RESOURCES = ["prefs", "places", "purchase"] as const;

/** Not saved: the fault may be the server's, so the next launch tries once more. */
const refused = new Map<string, string>();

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

	const { install } = copy;
	if (isQueued("install", install)) {
		await settle("install", install, async () => {
			const { isNew } = await backend.register({ installId, ...install });
			// The answer that said "new" may have been lost on an earlier try.
			if (isNew || settled.install === undefined)
				useOutbox.setState({ settled: {} });
		});
		return true;
	}

	for (const name of RESOURCES) {
		const body = copy[name];
		if (body && isQueued(name, body)) {
			await settle(name, body, () => backend.replace(installId, name, body));
			return true;
		}
	}
	return false;
}

function isQueued(name: string, body: object): boolean {
	const json = JSON.stringify(body);
	return (
		json !== useOutbox.getState().settled[name] && json !== refused.get(name)
	);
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
		refused.set(name, JSON.stringify(body));
		return;
	}
	// Delete all data may have come meanwhile, and made this an old install's answer.
	if (useOutbox.getState().deletions.length > 0) return;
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
