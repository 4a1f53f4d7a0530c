import type { AirReport } from "../air/report";
import type { Briefing } from "../wording/briefing";
import type { Metric } from "../wording/tiles";
import { describeMeasuredAir, explainNoAir } from "./measuredAir";
import { AIR } from "./metrics/air";
import { HUMIDITY } from "./metrics/humidity";
import { RAIN } from "./metrics/rain";
import { TEMPERATURE } from "./metrics/temperature";
import { UV } from "./metrics/uv";
import { WIND } from "./metrics/wind";
import type { MetricSpec } from "./metricSpec";
import { describeGap } from "./rows";
import { listSlotsAhead, type Slot } from "./slots";
import type { HourlyView } from "./view";

export const METRIC_SPECS: Record<Metric, MetricSpec> = {
	temperature: TEMPERATURE,
	air: AIR,
	wind: WIND,
	humidity: HUMIDITY,
	rain: RAIN,
	uv: UV,
};

/** Reads the place's clock once for all six metrics, and describes each once. */
export function describeHourly(
	briefing: Briefing,
	air: AirReport | null,
): (metric: Metric) => HourlyView {
	const { now, hours } = briefing.outlook;
	const slots = listSlotsAhead(briefing);
	const hasAirForecast = hours.some(
		(hour) => hour !== now && hour.aqi !== null,
	);
	function describe(metric: Metric): HourlyView {
		if (metric !== "air" || hasAirForecast)
			return describeForecast(briefing, slots, METRIC_SPECS[metric]);
		return air?.index
			? describeMeasuredAir(briefing, air)
			: {
					kind: "empty",
					title: nameSpan(slots),
					...explainNoAir(briefing, air),
				};
	}
	const views: Partial<Record<Metric, HourlyView>> = {};
	return (metric) => (views[metric] ??= describe(metric));
}

function describeForecast(
	briefing: Briefing,
	slots: Slot[],
	spec: MetricSpec,
): HourlyView {
	const { hours, now } = briefing.outlook;
	const title = nameSpan(slots);
	const known = hours.filter((hour) => spec.measure(hour, briefing) !== null);
	if (known.length === 0) {
		return {
			kind: "empty",
			title,
			summary: `${spec.name} is missing from this forecast`,
			explanation: "The weather service sent no values for these hours.",
		};
	}

	const byStart = new Map(hours.map((hour) => [hour.start, hour]));
	const slotHours = slots.map(({ start }) => byStart.get(start));
	const read = spec.read(briefing);
	return {
		kind: "chart",
		title,
		name: spec.name,
		rows: slots.map((slot, index) => {
			const hour = slotHours[index];
			const measure = hour ? spec.measure(hour, briefing) : null;
			return {
				...slot,
				...(hour && measure !== null
					? read(hour, measure)
					: describeGap("No forecast")),
				measure,
				isNight: hour?.isDaylight === false,
			};
		}),
		plot: spec.plot(briefing, (readValue) =>
			slotHours.map((hour) => (hour ? readValue(hour) : null)),
		),
		summary: known.some((hour) => hour !== now)
			? spec.summarize(briefing, known)
			: "The forecast ends with this hour",
	};
}

function nameSpan({ length }: Slot[]): string {
	return length === 1 ? "This hour" : `Next ${length} hours`;
}
