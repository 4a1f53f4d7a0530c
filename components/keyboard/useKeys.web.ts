import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { ARROWS, moveFocus } from "./moveFocus";

const BACK_KEYS = ["Escape", "Backspace", "GoBack", "BrowserBack"];

function onKey(handle: (event: KeyboardEvent) => boolean): () => void {
	const listener = (event: KeyboardEvent): void => {
		const isTaken =
			event.defaultPrevented || event.isComposing || isEditing(event);
		const isShortcut =
			event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
		if (!isTaken && !isShortcut && handle(event)) event.preventDefault();
	};
	// A text field keeps its keys from bubbling, so those are caught on the way down.
	const fieldListener = (event: KeyboardEvent): void => {
		if (event.target instanceof HTMLInputElement) listener(event);
	};
	window.addEventListener("keydown", listener);
	window.addEventListener("keydown", fieldListener, true);
	return () => {
		window.removeEventListener("keydown", listener);
		window.removeEventListener("keydown", fieldListener, true);
	};
}

function isEditing({ target, key }: KeyboardEvent): boolean {
	if (!(target instanceof HTMLInputElement)) return false;
	if (key === "ArrowLeft") return target.selectionEnd !== 0;
	if (key === "ArrowRight")
		return target.selectionStart !== target.value.length;
	if (key in ARROWS) return target.getAttribute("role") === "spinbutton";
	return key === "Backspace";
}

/** Lets a TV remote or a keyboard's arrows reach every control. */
export function useArrowKeys(): void {
	useEffect(
		() =>
			onKey(({ key, target }) => {
				const arrow = ARROWS[key];
				if (arrow) moveFocus(arrow);
				// Pressable answers Space on buttons only.
				else if (
					key === " " &&
					target instanceof HTMLElement &&
					target.matches("[aria-checked], [aria-selected]")
				)
					target.click();
				else return false;
				return true;
			}),
		[],
	);
}

export function useBackKey(onBack: () => void): void {
	useFocusEffect(
		useCallback(
			() =>
				onKey(({ key, repeat }) => {
					const isBack = BACK_KEYS.includes(key) && !repeat;
					if (isBack) onBack();
					return isBack;
				}),
			[onBack],
		),
	);
}
