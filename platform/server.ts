import type { Services } from "@/services/Services";
import { airReportSchema } from "@coatcheck/core/air/report";
import { INSTALL_ID_HEADER } from "@coatcheck/core/api/installs";
import type { Parser } from "@coatcheck/core/api/lenient";
import {
	nearestTownReplySchema,
	townsReplySchema,
} from "@coatcheck/core/api/lookups";
import { roundPosition, type Position } from "@coatcheck/core/places/position";
import { snapshotSchema } from "@coatcheck/core/weather/snapshot";
import type { AxiosInstance, AxiosRequestConfig } from "axios";

export type ServerServices = Pick<
	Services,
	"backend" | "weather" | "placeSearch"
>;

/** The services that our server provides. */
export function connectToServer(
	createClient: () => AxiosInstance,
): ServerServices {
	// On first use: a launch from a fresh snapshot need not even load axios.
	let client: AxiosInstance | undefined;
	const http = (): AxiosInstance => (client ??= createClient());

	async function getAt<Reply>(
		path: string,
		query: Position,
		schema: Parser<Reply>,
	): Promise<Reply> {
		const params = { ...query, ...roundPosition(query) };
		return schema.parse((await http().get(path, { params })).data);
	}

	return {
		weather: {
			getSnapshot: (query) => getAt("/weather", query, snapshotSchema),
		},
		placeSearch: {
			findNearest: (position) =>
				getAt("/towns/nearest", position, nearestTownReplySchema),
			async search(q, signal) {
				const { data } = await http().get("/towns", { params: { q }, signal });
				return townsReplySchema.parse(data);
			},
		},
		backend: {
			getAirQuality: (position) =>
				getAt("/air-quality", position, airReportSchema),
			async register(install) {
				const { status } = await http().post(
					"/installs",
					install,
					writeAs(install.installId),
				);
				return { isNew: status === 201 };
			},
			async replace(installId, name, body) {
				await http().put(
					`/installs/${installId}/${name}`,
					body,
					writeAs(installId),
				);
			},
			async deleteInstall(installId) {
				await http().delete(`/installs/${installId}`, writeAs(installId));
			},
		},
	};
}

function writeAs(installId: string): AxiosRequestConfig {
	return {
		headers: { [INSTALL_ID_HEADER]: installId },
		// Our writes never answer 200, so a portal's page is no acknowledgement.
		validateStatus: (status) => status === 201 || status === 204,
	};
}
