import { MODERATE_AIR, POOR_AIR } from "../air/levels";
import { reaches, whole } from "../weather/measures";
import { isWithinLookAhead, type Hour, type Outlook } from "../weather/outlook";
import { isWet } from "../weather/precipitation";
import { findNearEnd, findRuns, type Run } from "../weather/runs";

export const AIRING_CELSIUS = { min: 5, max: 26 };
const DAMP_HUMIDITY_PERCENT = 80;

export type VentilationState = "open" | "brief" | "keepClosed";

/** What speaks against opening the windows. */
export type AiringObstacle =
	"poorAir" | "wet" | "moderateAir" | "cold" | "hot" | "humid";

export function findAiringObstacle(hour: Hour): AiringObstacle | null {
	if (reaches(hour.aqi, POOR_AIR)) return "poorAir";
	if (isWet(hour)) return "wet";
	if (reaches(hour.aqi, MODERATE_AIR)) return "moderateAir";
	if (whole(hour.temp) < AIRING_CELSIUS.min) return "cold";
	if (whole(hour.temp) > AIRING_CELSIUS.max) return "hot";
	return reaches(hour.humidity, DAMP_HUMIDITY_PERCENT) ? "humid" : null;
}

function judgeVentilation(hour: Hour): VentilationState {
	const obstacle = findAiringObstacle(hour);
	if (obstacle === null) return "open";
	return obstacle === "poorAir" || obstacle === "wet" ? "keepClosed" : "brief";
}

export interface VentilationAdvice {
	state: VentilationState;
	obstacle: AiringObstacle | null;
	obstacleEnd: number | null;
	/** The first stretch of "open" that starts in the next 12 hours, or now. */
	bestWindow: Run | undefined;
}

export function adviseVentilation(outlook: Outlook): VentilationAdvice {
	const { now } = outlook;
	// With no air forecast, today's bad air must not look like a later window.
	const hours = outlook.hours.map((hour) => ({
		...hour,
		aqi: hour.aqi ?? now.aqi,
	}));
	const obstacle = findAiringObstacle(now);
	return {
		state: judgeVentilation(now),
		obstacle,
		obstacleEnd: findNearEnd(
			{ ...outlook, hours },
			(hour) => findAiringObstacle(hour) === obstacle,
		),
		bestWindow: findRuns(
			hours,
			(hour) => judgeVentilation(hour) === "open",
		).find((run) => isWithinLookAhead(outlook, run.start)),
	};
}
