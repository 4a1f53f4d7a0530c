import { randomUUID } from "node:crypto";
import { searchCities } from "../../dev/backend/cities";

export const findTown = (name) => searchCities(name)[0];

export const makePlace = (name, overrides = {}) => ({
	...findTown(name),
	id: randomUUID(),
	isCurrentLocation: false,
	sortOrder: 0,
	alertsEnabled: true,
	summariesEnabled: true,
	createdAt: "2027-01-01T00:00:00.000Z",
	...overrides,
});
