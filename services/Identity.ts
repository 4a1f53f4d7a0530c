export interface Identity {
	/** Makes an id on first use. Rejects while secure storage is locked. */
	getInstallId(): Promise<string>;
	renewInstallId(): Promise<void>;
	/** Kept beside the id, which outlasts a reinstall on iOS. `now` on first use. */
	getFirstLaunch(now: number): Promise<number>;
}
