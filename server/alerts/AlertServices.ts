import type { AirReport } from "@coatcheck/core/air/report";
import type { InstallBody } from "@coatcheck/core/api/installs";
import type { WeatherQuery } from "@coatcheck/core/api/lookups";
import type { Position } from "@coatcheck/core/places/position";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";
import type { Database } from "../db/database";
import type { Logger } from "../logger";
import type { PushSender } from "../push/PushSender";

type Platform = InstallBody["platform"];

/** What the weather is wanted for. */
export type Purpose = "summary" | "look";

/** What an entry point hands the scheduler. Each service keeps its own timeout. */
export interface AlertServices {
	db: Database;
	logger: Logger;
	senders: Partial<Record<Platform, PushSender | null>>;
	getSnapshot(query: WeatherQuery, purpose: Purpose): Promise<Snapshot>;
	findAir(position: Position, now: number): Promise<AirReport>;
	now(): number;
}
