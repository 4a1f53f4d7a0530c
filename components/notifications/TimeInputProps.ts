import type { DisplayPrefs } from "@coatcheck/core/prefs/display";

/** What the phones' picker and the browser's field both take. */
export interface TimeInputProps {
	label: string;
	/** The time as the user sees it. */
	text: string;
	clock: DisplayPrefs["clock"];
	/** The id of the words that say what is wrong with it, if anything is. */
	errorId?: string;
	disabled: boolean;
	onChange(text: string): void;
	/** The text is as the user means it, so it may be judged. */
	onFinish(): void;
}
