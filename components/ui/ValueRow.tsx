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
	// A disabled row is dimmed as a whole, and dimmed grey can't be read.
	const tone = action.disabled ? "ink" : "grey";
	return (
		<Touchable
			role="button"
			label={value ? `${label}: ${value}` : label}
			{...action}
		>
			{value ? <Label tone={tone}>{label}</Label> : null}
			<Label size="verdict">{value ?? label}</Label>
		</Touchable>
	);
}
