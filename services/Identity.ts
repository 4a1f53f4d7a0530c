export interface Identity {
	/** Makes an id on first use. Rejects while secure storage is locked. */
	getInstallId(): Promise<string>;
	renewInstallId(): Promise<void>;
}
