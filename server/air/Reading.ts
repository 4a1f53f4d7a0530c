import type { Position } from "@coatcheck/core/places/position";

/** Name and position together tell one station from another. */
export interface Station extends Position {
	name: string;
	credit: string;
}

export interface Reading {
	/** The end of an hourly mean, or else the moment that the value is for. */
	time: number;
	pm25: number;
	isHourly: boolean;
	isForecast: boolean;
}
