import { Label } from "@/components/ui/Label";
import type { ReactNode } from "react";
import { View } from "react-native";
import { drawLive } from "./drawLive";
import type { LiveBoxProps, LiveLabelProps } from "./liveProps";

export function LiveLabel({ index, say, ...props }: LiveLabelProps): ReactNode {
	const ref = drawLive(index, (element, at) => {
		const words = say(at) ?? "";
		const text = element.firstChild ?? element.appendChild(new Text("…"));
		if (text.nodeValue === words) return;
		text.nodeValue = words;
		element.style.display = words ? "" : "none";
	});
	return <Label {...props} ref={ref} />;
}

export function LiveBox({ index, place, style }: LiveBoxProps): ReactNode {
	const ref = drawLive(index, (element, at) => {
		const box = place(at);
		element.style.display = box ? "" : "none";
		for (const [side, points] of Object.entries(box ?? {}))
			element.style.setProperty(side, `${points}px`);
	});
	return <View ref={ref} style={style} />;
}
