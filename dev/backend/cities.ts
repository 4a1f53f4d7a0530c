import {
	MAX_SEARCH_RESULTS,
	type NearestTown,
} from "@coatcheck/core/api/lookups";
import type { Town } from "@coatcheck/core/places/place";
import {
	measureDistanceKm,
	type Position,
} from "@coatcheck/core/places/position";
import { describeWilderness, NEARBY_KM } from "@coatcheck/server/towns/nearest";

type Row = [
	name: string,
	region: string,
	country: string,
	lat: number,
	lon: number,
	zone: string,
];

const ROWS: Row[] = [
	["Bristol", "England", "GB", 51.46, -2.6, "Europe/London"],
	["London", "England", "GB", 51.51, -0.13, "Europe/London"],
	["Bath", "England", "GB", 51.38, -2.36, "Europe/London"],
	["Swindon", "England", "GB", 51.56, -1.78, "Europe/London"],
	["Cardiff", "Wales", "GB", 51.48, -3.18, "Europe/London"],
	["Berlin", "Berlin", "DE", 52.52, 13.41, "Europe/Berlin"],
	["Munich", "Bavaria", "DE", 48.14, 11.58, "Europe/Berlin"],
	["Paris", "Île-de-France", "FR", 48.85, 2.35, "Europe/Paris"],
	["Madrid", "Madrid", "ES", 40.42, -3.7, "Europe/Madrid"],
	["Seville", "Andalusia", "ES", 37.38, -5.97, "Europe/Madrid"],
	["Rome", "Lazio", "IT", 41.89, 12.51, "Europe/Rome"],
	["Copenhagen", "Capital Region", "DK", 55.68, 12.57, "Europe/Copenhagen"],
	["Helsinki", "Uusimaa", "FI", 60.17, 24.94, "Europe/Helsinki"],
	["Tromsø", "Troms", "NO", 69.65, 18.96, "Europe/Oslo"],
	["New York", "New York", "US", 40.71, -74.01, "America/New_York"],
	["Denver", "Colorado", "US", 39.74, -104.98, "America/Denver"],
	["San Francisco", "California", "US", 37.77, -122.42, "America/Los_Angeles"],
	["Portland", "Oregon", "US", 45.52, -122.68, "America/Los_Angeles"],
	["Portland", "Maine", "US", 43.66, -70.26, "America/New_York"],
	["São Paulo", "São Paulo", "BR", -23.55, -46.64, "America/Sao_Paulo"],
	["Nairobi", "Nairobi County", "KE", -1.28, 36.82, "Africa/Nairobi"],
	["Kolkata", "West Bengal", "IN", 22.56, 88.36, "Asia/Kolkata"],
	["Kathmandu", "Bagmati", "NP", 27.7, 85.32, "Asia/Kathmandu"],
	["Tokyo", "Tokyo", "JP", 35.69, 139.69, "Asia/Tokyo"],
	["Sydney", "New South Wales", "AU", -33.87, 151.21, "Australia/Sydney"],
	["Suva", "Central", "FJ", -18.14, 178.43, "Pacific/Fiji"],
];

const countries = new Intl.DisplayNames("en", { type: "region" });
const ignoringAccents = new Intl.Collator("en", { sensitivity: "base" });

const CITIES = ROWS.map(
	([name, region, country, lat, lon, timeZone]): Town => ({
		name,
		region,
		country,
		countryName: countries.of(country) ?? country,
		lat,
		lon,
		timeZone,
	}),
);

function beginsWith(text: string | null, prefix: string): boolean {
	return (
		ignoringAccents.compare(text?.slice(0, prefix.length) ?? "", prefix) === 0
	);
}

export function searchCities(query: string): Town[] {
	const [name = "", area = ""] = query.split(",").map((part) => part.trim());
	return CITIES.filter(
		(city) =>
			beginsWith(city.name, name) &&
			[city.region, city.country, city.countryName].some((text) =>
				beginsWith(text, area),
			),
	).slice(0, MAX_SEARCH_RESULTS);
}

export function findNearestCity(position: Position): NearestTown {
	const distanceTo = (city: Town): number => measureDistanceKm(city, position);
	const [nearest] = CITIES.filter((city) => distanceTo(city) <= NEARBY_KM).sort(
		(a, b) => distanceTo(a) - distanceTo(b),
	);
	return nearest ?? describeWilderness(position);
}
