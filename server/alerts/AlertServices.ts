import type { AirReport } from "@coatcheck/core/air/report";
import type { InstallBody } from "@coatcheck/core/api/installs";
import type { Position } from "@coatcheck/core/places/position";
import type { Database } from "../db/database";
import type { Logger } from "../logger";
import type { PushSender } from "../push/PushSender";
import type { GetSnapshot } from "../weather/WeatherProvider";

type Platform = InstallBody["platform"];

/** What an entry point hands the scheduler. Each service keeps its own timeout. */
export interface AlertServices {
	db: Database;
	logger: Logger;
	senders: Partial<Record<Platform, PushSender | null>>;
	getSnapshot: GetSnapshot;
	findAir(position: Position, now: number): Promise<AirReport>;
	now(): number;
}
