import { describeWidget } from "@coatcheck/core/widgets/entry";
import { BRISTOL, makeFacts, NOW, TOKYO } from "../support/widgets";
import { expect, test } from "./support/fixtures";

const { link } = describeWidget(
	makeFacts({ plusUntil: Infinity }),
	TOKYO.id,
	NOW,
);
const path = link.replace("coatcheck:/", "");

for (const [when, plan, saved, name] of [
	["with Plus", "monthly", [TOKYO], "Tokyo"],
	["after Plus has lapsed", "lapsed", [TOKYO], "Bristol"],
	["after Tokyo was deleted", "monthly", [], "Bristol"],
]) {
	test(`a Tokyo widget's link opens ${name} ${when}`, async ({ app }) => {
		const places = { current: BRISTOL, isCurrentInUse: true, saved };
		await app.open({ path, plan, stores: { places } });
		await expect(app.heading(name)).toBeVisible();
		await expect(app.card("Outfit")).toBeVisible();
	});
}
