import type { Comfort, Discomfort } from "../guidance/comfort";
import { AIRING_CELSIUS } from "../guidance/ventilation";
import { getFeltTemp, whole } from "../weather/measures";
import { isWet } from "../weather/precipitation";
import type { Briefing } from "./briefing";
import { FALLING_NAMES, joinSentences, nameAir, nameUv } from "./phrases";

export const COMFORT_VERDICTS: Record<Comfort, string> = {
	good: "Good outside",
	fair: "Fair outside",
	poor: "Poor outside",
};

/** How a cause lets up. UV just ends. */
const RELIEF: Partial<Record<Discomfort, string>> = {
	poorAir: "Better",
	moderateAir: "Better",
	freezing: "Milder",
	sweltering: "Cooler",
	cool: "Milder",
	warm: "Cooler",
	humid: "Less humid",
	dry: "Less dry",
};

export function explainComfort(briefing: Briefing): string {
	const { outlook, guidance, format } = briefing;
	const { discomfort, until, bestStretch } = guidance.comfort;
	const cause = nameCause(briefing);
	if (outlook.warnings.length > 0)
		return joinSentences(cause, "Mind the official warning");
	if (discomfort === null && isWet(outlook.now)) {
		const falling = FALLING_NAMES[outlook.now.precipType ?? "rain"];
		return `${cause}, but ${outlook.isFalling ? falling.toLowerCase() : "it may be wet"}`;
	}

	const to = bestStretch?.end ? ` to ${format.time(bestStretch.end)}` : "";
	const best =
		bestStretch && `Best from ${format.time(bestStretch.start)}${to}`;
	if (until === null) return joinSentences(cause, best);
	if (discomfort === null)
		return joinSentences(cause, best ?? `Good until ${format.time(until)}`);
	const relief = RELIEF[discomfort];
	return relief
		? joinSentences(cause, best ?? `${relief} from ${format.time(until)}`)
		: joinSentences(`${cause} until ${format.time(until)}`, best);
}

function nameCause({ outlook: { now }, guidance, format }: Briefing): string {
	const temp = format.temp(now.temp);
	switch (guidance.comfort.discomfort) {
		case null:
			return `Pleasant at ${temp}`;
		case "veryHighUv":
		case "highUv":
			return nameUv(now);
		case "poorAir":
		case "moderateAir":
			return nameAir(now);
		case "freezing":
		case "sweltering":
			return `Feels like ${format.temp(getFeltTemp(now))}`;
		// The same words as the ventilation card, which stands just above.
		case "cool":
			return `${whole(now.temp) < AIRING_CELSIUS.min ? "Cold" : "Cool"} at ${temp}`;
		case "warm":
			return `${whole(now.temp) > AIRING_CELSIUS.max ? "Hot" : "Warm"} at ${temp}`;
		case "humid":
			return `Humid at ${format.percent(now.humidity)}`;
		case "dry":
			return `Only ${format.percent(now.humidity)} humidity`;
	}
}
