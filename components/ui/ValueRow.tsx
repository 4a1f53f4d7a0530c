import type { ReactNode } from "react";
import type { Action } from "./Button";
import { Label } from "./Label";
import { Touchable } from "./Touchable";

interface ValueRowProps extends Action {
	value?: string;
}

/** A caption over its value, or a label alone, that opens a page. */
export function ValueRow({
	label,
	value,
	...action
}: ValueRowProps): ReactNode {
	return (
		<Touchable
			role="button"
			label={value ? `${label}: ${value}` : label}
			{...action}
		>
			{value ? <Label tone="grey">{label}</Label> : null}
			<Label size="verdict">{value ?? label}</Label>
		</Touchable>
	);
}
