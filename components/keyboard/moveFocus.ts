import { getNextFocus } from "@bbc/tv-lrud-spatial";

const CONTROLS = 'input, [tabindex="0"]';
const SCROLL_AREA = '[data-testid="scroll-area"]';

interface Arrow {
	keyCode: number;
	/** The way that it scrolls. */
	sign: number;
}

export const ARROWS: Record<string, Arrow> = {
	ArrowLeft: { keyCode: 37, sign: 0 },
	ArrowUp: { keyCode: 38, sign: -1 },
	ArrowRight: { keyCode: 39, sign: 0 },
	ArrowDown: { keyCode: 40, sign: 1 },
};

/** Moves to the nearest control in a direction, scrolling past text on the way. */
export function moveFocus(arrow: Arrow): void {
	const focused = document.activeElement;
	const area = findShown(document, SCROLL_AREA).at(-1);
	if (!(focused instanceof HTMLElement) || !isShown(focused)) {
		(area ? enter(area, arrow) : findShown(document, CONTROLS)[0])?.focus();
		return;
	}

	const next = findNearest(focused, arrow);
	const { sign } = arrow;
	if (sign && area?.contains(focused)) {
		const isInside = next && next !== area && area.contains(next);
		const step = area.clientHeight / 2;
		if (
			!(isInside && isInView(next, area, step)) &&
			scroll(area, sign * step)
		) {
			if (focused === area || !isInView(focused, area, 0))
				enter(area, arrow).focus({ preventScroll: true });
			return;
		}
		// From the area's edge, wherever inside it the focus has been left.
		(isInside ? next : findNearest(area, arrow))?.focus();
		return;
	}
	(next && next === area ? enter(area, arrow) : next)?.focus();
}

/** Looks among close relatives first, so that a row is walked before it is left. */
function findNearest(from: HTMLElement, arrow: Arrow): HTMLElement | undefined {
	for (let scope = from.parentElement; scope; scope = scope.parentElement) {
		const next = getNextFocus(from, arrow.keyCode, scope);
		if (next && !next.contains(from)) return next;
	}
	return undefined;
}

/** A control in view, or else the area itself so that its text can be scrolled. */
function enter(area: HTMLElement, arrow: Arrow): HTMLElement {
	const controls = findShown(area, CONTROLS).filter((control) =>
		isInView(control, area, 0),
	);
	return controls.at(arrow.sign < 0 ? -1 : 0) ?? area;
}

function scroll(area: HTMLElement, distance: number): boolean {
	const before = area.scrollTop;
	area.scrollTop += distance;
	return area.scrollTop !== before;
}

function isInView(
	element: HTMLElement,
	area: HTMLElement,
	margin: number,
): boolean {
	const { top, bottom } = element.getBoundingClientRect();
	const view = area.getBoundingClientRect();
	return top >= view.top - margin && bottom <= view.bottom + margin;
}

function findShown(root: ParentNode, selector: string): HTMLElement[] {
	return [...root.querySelectorAll<HTMLElement>(selector)].filter(isShown);
}

function isShown(element: HTMLElement): boolean {
	return (
		element.offsetParent !== null &&
		getComputedStyle(element).visibility === "visible"
	);
}
