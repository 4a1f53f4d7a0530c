import { runExpo } from "../../support/expo";

/** The tests drive a release-mode build of the dev entry. REUSE_BUILD=1 keeps the last. */
export default async function buildDevApp() {
	if (!process.env.REUSE_BUILD)
		await runExpo("dev", ["export", "--platform", "web"]);
}
