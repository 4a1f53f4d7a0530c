import { OUTFITS } from "@coatcheck/core/guidance/outfit";
import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { drawSymbol } from "./drawings";

it.each([...OUTFITS, "umbrellaOpen", "umbrellaClosed"])(
	"draws %s as the app does",
	(symbol) => {
		const name = symbol.replace(/[A-Z]/g, "-$&").toLowerCase();
		expect(drawSymbol(symbol, "currentColor")).toBe(
			readFileSync(`assets/icons/${name}.svg`, "utf8").trim(),
		);
	},
);
