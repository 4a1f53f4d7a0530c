import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { Touchable } from "@/components/ui/Touchable";
import { useTownSearch } from "@/hooks/useTownSearch";
import { describeWhereabouts, type Town } from "@coatcheck/core/places/place";
import type { ReactNode } from "react";

const HINTS = {
	tooShort: "Type at least two letters.",
	searching: "Searching…",
	done: "No town by that name. Check the spelling, or try a larger one nearby.",
};

interface SearchResultsProps {
	text: string;
	onChoose(town: Town): void;
}

export function SearchResults({
	text,
	onChoose,
}: SearchResultsProps): ReactNode {
	const search = useTownSearch(text);
	if (search.status === "failed") {
		return (
			<Notice
				text="Search isn't working. Check your connection."
				action={{ label: "Retry", onPress: search.retry }}
			/>
		);
	}
	if (search.status !== "done" || search.towns.length === 0) {
		return (
			<Label role="status" tone="grey">
				{HINTS[search.status]}
			</Label>
		);
	}
	return search.towns.map((town) => (
		<Touchable
			key={`${town.name} ${town.lat} ${town.lon}`}
			role="button"
			label={`${town.name}, ${describeWhereabouts(town)}`}
			onPress={() => onChoose(town)}
		>
			<Label size="verdict">{town.name}</Label>
			<Label tone="grey">{describeWhereabouts(town)}</Label>
		</Touchable>
	));
}
