import { MIN_SEARCH_LENGTH } from "@coatcheck/core/api/lookups";
import type { Town } from "@coatcheck/core/places/place";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { useServices } from "./useServices";

const DEBOUNCE_MS = 400;

export type TownSearch =
	| { status: "tooShort" | "searching" }
	| { status: "failed"; retry(): void }
	| { status: "done"; towns: Town[] };

/** Each text is its own query, so a slow older answer can't replace a newer one. */
export function useTownSearch(text: string): TownSearch {
	const { placeSearch } = useServices();
	const [query] = useDebounce(text.trim(), DEBOUNCE_MS);
	const { data, isError, isPlaceholderData, refetch } = useQuery({
		queryKey: ["towns", query],
		queryFn: ({ signal }) => placeSearch.search(query, signal),
		enabled: query.length >= MIN_SEARCH_LENGTH,
		placeholderData: keepPreviousData,
		networkMode: "always",
		staleTime: Infinity,
		gcTime: MINUTE_MS,
	});

	if (text.trim().length < MIN_SEARCH_LENGTH) return { status: "tooShort" };
	if (isError) return { status: "failed", retry: () => void refetch() };
	const isOutdated = isPlaceholderData || query !== text.trim();
	if (!data || (isOutdated && data.length === 0))
		return { status: "searching" };
	return { status: "done", towns: data };
}
