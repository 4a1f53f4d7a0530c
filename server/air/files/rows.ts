import { HOUR_MS } from "@coatcheck/core/time/durations";
import { roundTo } from "@coatcheck/core/weather/measures";
import type { Reading, Station } from "../Reading";
import {
	cleanText,
	isGarbled,
	isMissing,
	mayGroupThousands,
	quote,
	readNumber,
	readPosition,
	splitCoordinates,
	toKeyword,
} from "./cells";
import type { Field, StationFormat } from "./formats";
import type { Header } from "./header";
import {
	FAULT_CODE_FLOOR,
	MAX_TEXT_LENGTH,
	NOISE_FLOOR,
	type Skip,
} from "./skips";
import { createTimeReader } from "./times";

export interface StationRow extends Reading {
	station: Station;
	/** Only its time says that it was measured, so it may be an old forecast. */
	mayBeForecast: boolean;
}

/** Undefined where the file has no such column. */
type Cells = (field: Field) => string | undefined;

// About 10 m, so a station stays the same when a spreadsheet drops digits.
const POSITION_DECIMALS = 4;

/** The reader throws for a row that could be read in two ways. */
export function createRowReader(
	{ format, indexes }: Header,
	now: number,
): (row: string[]) => StationRow | Skip {
	const readTime = createTimeReader(format);
	const isHourly = format.timeMarks !== "moment";

	return (row) => {
		const cells: Cells = (field) => {
			const index = indexes[field];
			return index === undefined ? undefined : row[index]?.trim();
		};
		const pm25 = readPm25(cells);
		if (typeof pm25 !== "number") return pm25;
		const station = readStation(cells, format);
		if ("reason" in station) return station;

		const cell = `${cells("date") ?? ""} ${cells("time")}`.trim();
		const written = readTime(cell);
		if (written === null) return { reason: "badTime", cell };
		const time = written + (format.timeMarks === "hourStart" ? HOUR_MS : 0);
		const isFuture = (isHourly ? time - HOUR_MS : time) > now;

		const mark = cells("isForecast") ?? "";
		if (!/^(|true|yes|1|false|no|0)$/i.test(mark))
			return { reason: "badForecastMark", cell: mark };
		const isUnmarked = Boolean(format.hasForecasts) && !mark;
		const isForecast = isUnmarked ? isFuture : /^(true|yes|1)$/i.test(mark);
		if (isFuture && !isForecast) return { reason: "futureTime", cell };

		const mayBeForecast = isUnmarked && !isForecast;
		return { station, time, pm25, isHourly, isForecast, mayBeForecast };
	};
}

function readPm25(cells: Cells): number | Skip {
	const pollutant = cells("pollutant");
	if (pollutant !== undefined && toKeyword(pollutant) !== "pm25")
		return { reason: "otherPollutant", cell: pollutant };
	const validity = cells("validity");
	if (validity !== undefined && (readNumber(validity) ?? 0) < 1)
		return { reason: "markedInvalid", cell: validity };
	const cell = cells("value") ?? "";
	if (isMissing(cell)) return { reason: "noValue", cell };
	const unit = cells("unit");
	if (unit !== undefined && toKeyword(unit) !== "ugm3")
		return { reason: "badUnit", cell: unit };

	const pm25 = readNumber(cell);
	if (pm25 === null) return { reason: "badValue", cell };
	if (mayGroupThousands(cell, listCoordinates(cells).join("")))
		throw new Error(
			`${quote(cell)} could be ${pm25} or ${cell.replace(/[.,]/, "")}. Use the coordinates' decimal mark, and no thousands mark.`,
		);
	if (pm25 < NOISE_FLOOR) return { reason: "belowNoise", cell };
	if (pm25 >= FAULT_CODE_FLOOR) return { reason: "faultCode", cell };
	return Math.max(0, pm25);
}

function listCoordinates(cells: Cells): string[] {
	const both = cells("coordinates");
	return both
		? splitCoordinates(both)
		: [cells("lat") ?? "", cells("lon") ?? ""];
}

function readStation(cells: Cells, format: StationFormat): Station | Skip {
	const coordinates = listCoordinates(cells);
	const position = readPosition(coordinates);
	if (!position) return { reason: "badPosition", cell: coordinates.join(", ") };
	const lat = roundTo(position.lat, POSITION_DECIMALS);
	const lon = roundTo(position.lon, POSITION_DECIMALS);

	const cell = cells("station") || cells("stationId") || "";
	if (lat === 0 && lon === 0) return { reason: "nullIsland", cell };
	const source = cells("source") ?? "";
	const garbled = [cell, source].find(isGarbled);
	if (garbled) return { reason: "garbledName", cell: garbled };
	// A spreadsheet may write sensor 3659 as 3659.0.
	const name = cleanText(cell).replace(/^(\d+)[.,]0+$/, "$1");
	if (!name || name.length > MAX_TEXT_LENGTH)
		return { reason: "badName", cell };
	const credit = cleanText(format.credit(source).slice(0, MAX_TEXT_LENGTH));
	return { name, lat, lon, credit };
}
