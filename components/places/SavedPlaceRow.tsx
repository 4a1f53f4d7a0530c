import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import type { Place } from "@coatcheck/core/places/place";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MoveButtons } from "./MoveButtons";
import { PlaceRow } from "./PlaceRow";

export const ROW_GAP = 16;

export interface SavedPlaceRowProps {
	place: Place;
	index: number;
	count: number;
	/** The handle was pressed, so the move buttons stand in for the toggles. */
	isMoving: boolean;
	onMoving(isMoving: boolean): void;
	onRemove(): void;
	onGrab?(): void;
	wrapHandle?(handle: ReactNode): ReactNode;
}

export function SavedPlaceRow({
	place,
	index,
	count,
	isMoving,
	onMoving,
	onRemove,
	onGrab,
	wrapHandle = (handle) => handle,
}: SavedPlaceRowProps): ReactNode {
	const canSort = count > 1;
	const buttons = (
		<>
			<IconButton
				name="close"
				size={24}
				tone="grey"
				label={`Remove ${place.name}`}
				onPress={onRemove}
			/>
			{canSort &&
				wrapHandle(
					<Touchable
						role="button"
						label={`Sort ${place.name}`}
						aria-expanded={isMoving}
						onPressIn={onGrab}
						onPress={() => onMoving(!isMoving)}
						style={styles.handle}
					>
						<Icon name={isMoving ? "check" : "drag-handle"} />
					</Touchable>,
				)}
		</>
	);
	const controls =
		isMoving && canSort ? (
			<MoveButtons place={place} index={index} count={count} />
		) : undefined;
	return <PlaceRow place={place} buttons={buttons} controls={controls} />;
}

const styles = StyleSheet.create({
	handle: { alignItems: "center" },
});
