import type { Push, PushSender } from "@coatcheck/server/push/PushSender";
import { Router } from "express";

/** Holds pushes, as a push service does, until the dev app collects them. */
export function createPushInbox(): { sender: PushSender; routes: Router } {
	const waiting = new Map<string, Push[]>();
	return {
		sender: {
			async send(push) {
				const others = (waiting.get(push.token) ?? []).filter(
					({ collapseId }) => collapseId !== push.collapseId,
				);
				waiting.set(push.token, [...others, push]);
				return { kind: "sent" };
			},
			close: async () => {},
		},
		routes: Router().get("/dev/pushes", ({ query }, response) => {
			const token = String(query.token);
			const pushes = waiting.get(token) ?? [];
			waiting.delete(token);
			response
				.set("Cache-Control", "no-store")
				.json(
					pushes.map(({ title, body, placeId }) => ({ title, body, placeId })),
				);
		}),
	};
}
