import { NOON, readStationFile } from "@/test/support/air";
import { expect, test } from "vitest";

// Each publisher's layout, filled with one invented reading that ends at noon UTC.
test.each([
	{
		format: "Coatcheck",
		credit: "Harbour Trust",
		isHourly: false,
		text: `station,latitude,longitude,time,pm25,credit
Quay,45.5,-73.25,2026-03-14T08:00:00-04:00,12.8,Harbour Trust`,
	},
	{
		format: "AirNow",
		credit: "US EPA AirNow and Port Agency (preliminary data)",
		text: `"AQSID","SiteName","Status","Latitude","Longitude","GMTOffset","ValidDate","ValidTime","DataSource","ReportingArea_PipeDelimited","PM25_AQI","PM25_Measured","PM25","PM25_Unit","PM10"
"001","Quay","Active","45.5","-73.25","-5","03/14/2026","11:00","Port Agency ","A|B","51","1","12.8","UG/M3","40"
"002","Hill","Inactive","46","-73","-5","03/14/2026","11:00","Port Agency","","","1","","",""`,
	},
	{
		format: "OpenAQ legacy",
		credit: "OpenAQ and Food & Air, Port",
		text: `location,city,country,utc,local,parameter,value,unit,latitude,longitude,attribution
Quay,Town,CA,2026-03-14T12:00:00.000Z,2026-03-14T08:00:00-04:00,o3,69,µg/m³,45.5,-73.25,
Quay,Town,CA,2026-03-14T12:00:00.000Z,2026-03-14T08:00:00-04:00,pm25,12.8,µg/m³,45.5,-73.25,"[{""name"":""Food & Air"",""url"":""x""},{""name"":""Port""}]"`,
	},
	{
		format: "OpenAQ Explorer",
		credit: "OpenAQ and AirNow",
		text: `location_id,location_name,parameter,value,unit,datetimeUtc,datetimeLocal,timezone,latitude,longitude,owner_name,provider
7,"Quay","pm25",12.8,"µg/m³","2026-03-14T12:00:00Z","2026-03-14T08:00:00-04:00","America/Toronto",45.5,-73.25,"Unknown","AirNow"`,
	},
	{
		format: "OpenAQ archive",
		credit: "OpenAQ and the station's operator",
		text: `location_id,sensors_id,location,datetime,lat,lon,parameter,units,value
7,1,Quay,2026-03-14T08:00:00-04:00,45.5,-73.25,no2,ppm,0.007
7,2,Quay,2026-03-14T08:00:00-04:00,45.5,-73.25,pm25,µg/m³,12.8`,
	},
	{
		format: "Opendatasoft",
		credit: "OpenAQ and Port",
		text: `\ufeffCountry Code;City;Location;Coordinates;Pollutant;Source Name;Unit;Value;Last Updated
CA;Town;Quay;45.5, -73.25;PM10;Port;µg/m³;22.3;2026-03-14T14:00:00+02:00
CA;Town;Quay;45.5, -73.25;PM2.5;Port;µg/m³;12.8;2026-03-14T14:00:00+02:00`,
	},
	{
		format: "Opendatasoft",
		credit: "OpenAQ and Port",
		text: `Country Code;City;Location;Latitude;Longitude;Pollutant;Source Name;Unit;Value;Last Updated
CA;Town;Quay;45.5;-73.25;PM2.5;Port;µg/m³;12.8;2026-03-14T14:00:00+02:00`,
	},
	{
		format: "Sensor.Community",
		name: "42",
		credit: "Sensor.Community (ODbL 1.0)",
		isHourly: false,
		text: `sensor_id;sensor_type;location;lat;lon;timestamp;P1;durP1;ratioP1;P2;durP2;ratioP2
42;SDS011;9;45.5;-73.25;2026-03-14T12:00:00;30.1;;;12.80;;`,
	},
	{
		format: "EEA",
		credit: "European Environment Agency and Port (CC BY 4.0)",
		text: `network_name,network_timezone,pollutant,samplingpoint_x,samplingpoint_y,station_code,station_name,value_datetime_begin,value_datetime_end,value_numeric,value_validity,value_unit
Port,UTC,PM2.5,-73.25,45.499999999999984,X1,Quay,2026-03-14 11:00:00+01:00,2026-03-14 12:00:00+01:00,77,-1,ug/m3
Port,UTC,PM2.5,-73.25,45.499999999999984,X1,Quay,2026-03-14 12:00:00+01:00,2026-03-14 13:00:00+01:00,12.8,1,ug/m3`,
	},
])(
	"reads $format",
	async ({ format, text, credit, name = "Quay", isHourly = true }) => {
		const station = { name, lat: 45.5, lon: -73.25, credit };
		expect(await readStationFile(text)).toMatchObject({
			format,
			rows: [{ station, time: NOON, pm25: 12.8, isHourly, isForecast: false }],
		});
	},
);
