import { ExtensionStorage } from "@bacons/apple-targets";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { applicationId } from "expo-application";
import type { Feed } from "./feed";

const FEED_KEY = "feed";
const CHOICE_IDS_KEY = "choiceIds";
/** A widget notes here when it last asked for a choice: at least twice a day. */
const ASKED_AT_PREFIX = "askedAt.";
const IN_USE_MS = 2 * DAY_MS;

const storage = new ExtensionStorage(`group.${applicationId}`);

export function publishFeed(feed: Feed): void {
	const ids = feed.choices.map(({ id }) => id);
	for (const id of readChoiceIds())
		if (!ids.includes(id)) storage.remove(ASKED_AT_PREFIX + id);
	storage.set(CHOICE_IDS_KEY, ids.join(" "));
	storage.set(FEED_KEY, JSON.stringify(feed));
	ExtensionStorage.reloadWidget();
}

/** The choices that some widget on the home screen is set to. */
export function listChoicesInUse(now: number): string[] {
	return readChoiceIds().filter(
		(id) => now - Number(storage.get(ASKED_AT_PREFIX + id)) < IN_USE_MS,
	);
}

function readChoiceIds(): string[] {
	return storage.get(CHOICE_IDS_KEY)?.split(" ") ?? [];
}
