/** "refused" can be undone only in the system's settings. */
export type PushPermission = "notAsked" | "granted" | "refused" | "unsupported";

export interface ReceivedPush {
	title: string;
	body: string;
	placeId: string | null;
}

/** Each `on…` returns a function that stops listening. */
export interface PushChannel {
	/** False where no push can arrive, as in a browser. */
	isSupported: boolean;
	getPermission(): Promise<PushPermission>;
	requestPermission(): Promise<PushPermission>;
	openSettings(): Promise<void>;
	/** The raw device token. Null without permission; rejects if none can be had now. */
	register(): Promise<string | null>;
	onTokenChange(handler: (token: string) => void): () => void;
	onReceive(handler: (push: ReceivedPush) => void): () => void;
	/** Also reports, once, the tap that launched the app. */
	onTap(handler: (tap: { placeId: string | null }) => void): () => void;
}
