import type { Town } from "@coatcheck/core/places/place";
import { roundPosition } from "@coatcheck/core/places/position";
import { getCountry } from "./countries";

export function toTown(row: Omit<Town, "countryName">): Town {
	const { name, region, country, timeZone } = row;
	const countryName = getCountry(country).name;
	return {
		name,
		region,
		country,
		countryName,
		...roundPosition(row),
		timeZone,
	};
}
