import type { PropsWithChildren, ReactNode } from "react";
import { Label } from "./Label";
import { useIsCramped } from "./useIsCramped";

/** The large words that open a page. They step down a size rather than break. */
export function Heading({ children }: PropsWithChildren): ReactNode {
	return (
		<Label role="heading" size={useIsCramped() ? "verdict" : "heading"}>
			{children}
		</Label>
	);
}
