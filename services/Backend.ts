import type { AirReport } from "@coatcheck/core/air/report";
import type { InstallBody, PrefsBody } from "@coatcheck/core/api/installs";
import type { Place } from "@coatcheck/core/places/place";
import type { Position } from "@coatcheck/core/places/position";
import type { PurchaseProof } from "@coatcheck/core/plus/entitlement";

export interface InstallResources {
	purchase: PurchaseProof;
	prefs: PrefsBody;
	places: Place[];
}

/** Our server. Its refusals reject with an `ApiError`. */
export interface Backend {
	getAirQuality(position: Position): Promise<AirReport>;
	register(install: InstallBody): Promise<{ isNew: boolean }>;
	replace<Name extends keyof InstallResources>(
		installId: string,
		name: Name,
		body: InstallResources[Name],
	): Promise<void>;
	deleteInstall(installId: string): Promise<void>;
}
