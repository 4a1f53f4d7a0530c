import type { CSSProperties, PropsWithChildren, ReactNode } from "react";

const SHOWN: CSSProperties = {
	position: "absolute",
	inset: 0,
	display: "flex",
	flexDirection: "column",
	contain: "layout size",
};
// With `display: none`, a browser would lay the content out afresh at each showing.
const HIDDEN: CSSProperties = { ...SHOWN, visibility: "hidden" };

export function Hideable({
	isShown,
	children,
}: PropsWithChildren<{ isShown: boolean }>): ReactNode {
	return (
		<div
			style={isShown ? SHOWN : HIDDEN}
			// The arrow keys' library goes by boxes, which hidden controls still have.
			className={isShown ? undefined : "lrud-ignore"}
		>
			{children}
		</div>
	);
}
