import type { Services } from "@/services/Services";
import type { Widgets } from "@/widgets/followApp";

/** The web has no widgets. */
export function startWidgets(_services: Services): Widgets | null {
	return null;
}
