import { expect, it } from "vitest";
import { runExpo } from "../test/support/expo";

it.each([
	["", "EXPO_PUBLIC_API_URL is not set"],
	["api.example.com", "needs your server's HTTPS address"],
	["http://api.example.com", "needs your server's HTTPS address"],
])("refuses to build with the address %j", async (address, message) => {
	await expect(
		runExpo(".", ["export", "--output-dir", ".expo/refused"], {
			EXPO_PUBLIC_API_URL: address,
		}),
	).rejects.toThrow(message);
});
