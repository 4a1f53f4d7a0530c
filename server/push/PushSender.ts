export interface Push {
	/** The raw APNs or FCM device token. */
	token: string;
	title: string;
	body: string;
	placeId: string;
	/** A push replaces a shown one with the same id. ASCII, 64 characters at most. */
	collapseId: string;
	/** When the service gives up on a device that is offline. */
	expiresAt: number;
	/** Shown, but with no sound. */
	isSilent: boolean;
}

/** A `reason` is fit for a log: it never holds the token. */
export type PushOutcome =
	| { kind: "sent" }
	| {
			kind: "dropToken";
			reason: string;
			/** When APNs found it dead. A token registered since then is good again. */
			deadSince: number | null;
	  }
	| { kind: "retry"; reason: string; waitMs: number }
	| { kind: "failed"; reason: string };

export interface PushSender {
	/** Never rejects or hangs. `attempt` counts from 1; later ones are told to wait longer. */
	send(push: Push, attempt?: number): Promise<PushOutcome>;
	close(): Promise<void>;
}

/** By an install's platform. Null where the server has no credentials. */
export type PushSenders = Record<"ios" | "android", PushSender | null>;
