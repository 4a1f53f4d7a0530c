/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ð: "d",
	þ: "th",
	ħ: "h",
	ı: "i",
	ə: "a",
	ς: "σ",
};

const OTHER_FORMS = new Map([
	["saint", "st"],
	["sankt", "st"],
	["st", "saint"],
	["sainte", "ste"],
	["ste", "sainte"],
	["fort", "ft"],
	["mount", "mt"],
]);

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['`‘’ʻʼ]/g;
const WORD_BREAKS = /[\s\p{Pd}\p{C}.,/()]+/u;

/** The words of a name or a query, without case, accents or apostrophes. */
export function toPlainWords(text: string): string[] {
	return text
		.normalize("NFKD")
		.toLowerCase()
		.replace(ACCENTS_AND_APOSTROPHES, "")
		.replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
		.split(WORD_BREAKS)
		.filter(Boolean);
}

/** Has no spaces, so that "O'Fallon", "o fallon" and "ofallon" are one. */
export function toSearchKey(words: string[]): string {
	return words.join("");
}

/** The keys that find a name: "St. Louis" is also "saintlouis". */
export function listSearchKeys(name: string): string[] {
	const words = toPlainWords(name);
	const otherWords = words.map((word) => OTHER_FORMS.get(word) ?? word);
	return [words, otherWords].map(toSearchKey).filter(Boolean);
}
