import { Label } from "@/components/ui/Label";
import { useSyncExternalStore, type ReactNode } from "react";
import { View } from "react-native";
import type { LiveBoxProps, LiveLabelProps } from "./liveProps";

export function LiveLabel({ index, say, ...props }: LiveLabelProps): ReactNode {
	const words = say(useSyncExternalStore(index.subscribe, index.get));
	return words ? <Label {...props}>{words}</Label> : null;
}

export function LiveBox({ index, place, style }: LiveBoxProps): ReactNode {
	const box = place(useSyncExternalStore(index.subscribe, index.get));
	return box && <View style={[style, box]} />;
}
