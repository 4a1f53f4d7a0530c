import { afterPaint } from "@/runtime/afterPaint";
import { useEffect, useEffectEvent, useState } from "react";

/**
 * A choice that lives in the address. A new address redraws every navigator, so
 * the choice is painted first and the address follows.
 */
export function useAheadOfAddress<Choice extends string>(
	addressed: Choice,
	navigate: (choice: Choice) => void,
): [Choice, (choice: Choice) => void] {
	const [pending, setPending] = useState<Choice | null>(null);
	const catchUp = useEffectEvent(navigate);
	if (pending === addressed) setPending(null);

	useEffect(() => {
		if (pending === null) return;
		return afterPaint(() => catchUp(pending));
	}, [pending]);

	return [pending ?? addressed, setPending];
}
