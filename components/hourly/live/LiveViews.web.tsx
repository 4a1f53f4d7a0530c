import { Label } from "@/components/ui/Label";
import type { ReactNode } from "react";
import { View } from "react-native";
import { drawLive } from "./drawLive";
import type { LiveBoxProps, LiveLabelProps } from "./liveProps";

export function LiveLabel({ index, say, ...props }: LiveLabelProps): ReactNode {
	const ref = drawLive(index, (element, at) => {
		const words = say(at) ?? "";
		// A new text node would be laid out from scratch.
		const text = element.firstChild ?? element.appendChild(new Text());
		if (text.nodeValue !== words) text.nodeValue = words;
		element.style.display = words ? "" : "none";
	});
	return <Label {...props} ref={ref} />;
}

export function LiveBox({ index, place, style }: LiveBoxProps): ReactNode {
	const ref = drawLive(index, (element, at) => {
		const box = place(at);
		element.style.display = box ? "" : "none";
		if (!box) return;
		// On a layer of its own, a move needs neither layout nor paint.
		Object.assign(element.style, {
			width: `${box.width}px`,
			height: `${box.height}px`,
			transform: `translate(${box.left}px, ${box.top}px)`,
			willChange: "transform",
		});
	});
	return <View ref={ref} style={style} />;
}
