import { LRUCache } from "lru-cache";

const NICKNAMES: Record<string, string[]> = {
	AE: ["UAE"],
	CZ: ["Czech Republic"],
	GB: ["UK", "Great Britain"],
	NL: ["Holland"],
	TR: ["Turkey"],
	US: ["USA", "United States of America"],
};

interface Country {
	name: string;
	/** What else people type for it, its name in its own language included. */
	otherNames: string[];
}

function nameIn(language: string, code: string): string {
	return new Intl.DisplayNames(language, { type: "region" }).of(code) ?? code;
}

const countries = new LRUCache<string, Country>({
	max: 300,
	memoMethod(code) {
		const { language } = new Intl.Locale(`und-${code}`).maximize();
		return {
			name: nameIn("en", code),
			otherNames: [code, nameIn(language, code), ...(NICKNAMES[code] ?? [])],
		};
	},
});

export function getCountry(code: string): Country {
	return countries.memo(code);
}
