import { listen } from "@/dev/backend/listen";
import { play } from "@/test/support/vendorReplies";
import { ApiError } from "@coatcheck/core/api/errors";
import { expect, onTestFinished, test } from "vitest";
import { createHttpClient } from "./http";
import { connectToServer } from "./server";

const HERE = { lat: 0, lon: 0, timeZone: "UTC" };

test.each(["page200", "page404", "page502", "drop", "dropMidReply"])(
	"%s is no answer, no acknowledgement and no refusal",
	async (fault) => {
		const { url, close } = await listen((...call) => play(fault, ...call));
		onTestFinished(close);
		const { weather, backend, placeSearch } = connectToServer(() =>
			createHttpClient(url, { getInstallId: async () => "id" }),
		);
		const outcomes = await Promise.allSettled([
			weather.getSnapshot(HERE),
			placeSearch.findNearest(HERE),
			backend.getAirQuality(HERE),
			backend.replace("id", "places", []),
			backend.deleteInstall("id"),
		]);
		for (const { status, reason } of outcomes) {
			expect(status).toBe("rejected");
			expect(reason).not.toBeInstanceOf(ApiError);
		}
	},
);
