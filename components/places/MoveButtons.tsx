import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
import { Touchable } from "@/components/ui/Touchable";
import { movePlace } from "@/stores/places";
import type { Place } from "@coatcheck/core/places/place";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface MoveButtonsProps {
	place: Place;
	index: number;
	count: number;
}

/** Sorting without a drag. At either end a button wraps round, and so keeps its focus. */
export function MoveButtons({
	place,
	index,
	count,
}: MoveButtonsProps): ReactNode {
	const last = count - 1;
	const moves = [
		index > 0
			? ({ word: "Up", icon: "arrow-upward", to: index - 1 } as const)
			: ({ word: "Last", icon: "vertical-align-bottom", to: last } as const),
		index < last
			? ({ word: "Down", icon: "arrow-downward", to: index + 1 } as const)
			: ({ word: "First", icon: "vertical-align-top", to: 0 } as const),
	];
	return (
		<View style={styles.line}>
			{moves.map(({ word, icon, to }, slot) => (
				<Touchable
					key={slot}
					role="button"
					label={`Move ${place.name} ${word.toLowerCase()}`}
					onPress={() => movePlace(place.id, to)}
					style={styles.button}
				>
					<Icon name={icon} size={22} />
					<Label size="title">{word}</Label>
				</Touchable>
			))}
			<Label role="status" aria-live="polite" tone="grey" style={styles.rank}>
				{index + 1} of {count}
			</Label>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-start",
		gap: 8,
		minWidth: 104,
		paddingRight: 16,
	},
	rank: { marginLeft: "auto" },
});
