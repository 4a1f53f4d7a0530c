import { z } from "zod/v3";

export type Field =
	| "station"
	| "stationId"
	| "lat"
	| "lon"
	| "coordinates"
	| "date"
	| "time"
	| "value"
	| "pollutant"
	| "unit"
	| "validity"
	| "isForecast"
	| "source";

/** Each field's column name, with any other spellings after a `|`. */
export type Columns = Partial<Record<Field, string>>;

export interface StationFormat {
	name: string;
	columns: Columns & Record<"station" | "time" | "value", string>;
	optionalColumns?: Columns;
	timeMarks: "hourStart" | "hourEnd" | "moment";
	/** Whether the publisher says that times without an offset are UTC. */
	isUtc?: boolean;
	isMonthFirst?: boolean;
	hasForecasts?: boolean;
	credit(source: string): string;
}

function both(publisher: string, source: string): string {
	return source ? `${publisher} and ${source}` : publisher;
}

const attributionSchema = z.array(z.object({ name: z.string() }));

function readAttribution(json: string): string {
	try {
		const sources = attributionSchema.parse(JSON.parse(json));
		return sources.map(({ name }) => name).join(", ");
	} catch {
		return "";
	}
}

const POSITION = { lat: "latitude|lat", lon: "longitude|lon|lng" };
const MEASUREMENT = {
	pollutant: "parameter|pollutant",
	unit: "unit|units",
	value: "value",
};

const OPENDATASOFT = {
	name: "Opendatasoft",
	columns: { station: "Location", time: "Last Updated", ...MEASUREMENT },
	optionalColumns: { source: "Source Name" },
	timeMarks: "hourEnd",
	credit: (source) => both("OpenAQ", source),
} satisfies StationFormat;

export const FORMATS: StationFormat[] = [
	{
		name: "Coatcheck",
		columns: {
			station: "station",
			...POSITION,
			time: "time",
			value: "pm25|PM2.5 (µg/m³)",
		},
		optionalColumns: {
			isForecast: "is_forecast",
			unit: MEASUREMENT.unit,
			source: "credit",
		},
		timeMarks: "moment",
		hasForecasts: true,
		credit: (source) => source || "Coatcheck",
	},
	{
		name: "AirNow",
		columns: {
			station: "SiteName",
			...POSITION,
			date: "ValidDate",
			time: "ValidTime",
			unit: "PM25_Unit",
			value: "PM25",
		},
		optionalColumns: { stationId: "AQSID", source: "DataSource" },
		timeMarks: "hourStart",
		isUtc: true,
		isMonthFirst: true,
		credit: (agency) => `${both("US EPA AirNow", agency)} (preliminary data)`,
	},
	{
		name: "OpenAQ legacy",
		columns: { station: "location", ...POSITION, time: "utc", ...MEASUREMENT },
		optionalColumns: { source: "attribution" },
		timeMarks: "hourEnd",
		isUtc: true,
		credit: (json) => both("OpenAQ", readAttribution(json)),
	},
	{
		name: "OpenAQ Explorer",
		columns: {
			station: "location_name",
			...POSITION,
			time: "datetimeUtc",
			...MEASUREMENT,
		},
		optionalColumns: { stationId: "location_id", source: "provider" },
		timeMarks: "hourEnd",
		isUtc: true,
		credit: (provider) => both("OpenAQ", provider),
	},
	{
		name: "OpenAQ archive",
		columns: {
			station: "location",
			...POSITION,
			time: "datetime",
			...MEASUREMENT,
		},
		optionalColumns: { stationId: "location_id" },
		timeMarks: "hourEnd",
		credit: () => both("OpenAQ", "the station's operator"),
	},
	{ ...OPENDATASOFT, columns: { ...OPENDATASOFT.columns, ...POSITION } },
	{
		...OPENDATASOFT,
		columns: { ...OPENDATASOFT.columns, coordinates: "Coordinates" },
	},
	{
		name: "Sensor.Community",
		columns: {
			station: "sensor_id",
			...POSITION,
			time: "timestamp",
			value: "P2",
		},
		timeMarks: "moment",
		isUtc: true,
		credit: () => "Sensor.Community (ODbL 1.0)",
	},
	{
		name: "EEA",
		columns: {
			station: "station_name",
			lat: "samplingpoint_y",
			lon: "samplingpoint_x",
			time: "value_datetime_end",
			pollutant: "pollutant",
			unit: "value_unit",
			value: "value_numeric",
			validity: "value_validity",
		},
		optionalColumns: { stationId: "station_code", source: "network_name" },
		timeMarks: "hourEnd",
		credit: (network) =>
			`${both("European Environment Agency", network)} (CC BY 4.0)`,
	},
];
