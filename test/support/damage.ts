import * as fc from "fast-check";

const badValue = fc.oneof(
	fc.jsonValue({ maxDepth: 2 }),
	fc.constantFrom(undefined, null, "", -1, 1e30, "__proto__", "constructor"),
	fc.constantFrom("1970-01-01T00:00:00Z", "2027-02-30T00:00:00Z"),
);

function listPaths(value) {
	if (typeof value !== "object" || value === null) return [[]];
	const inner = Object.entries(value).flatMap(([key, part]) =>
		listPaths(part).map((path) => [key, ...path]),
	);
	return [[], ...inner];
}

function replaceAt(value, [key, ...rest], content) {
	if (key === undefined) return content;
	return Object.assign(structuredClone(value), {
		[key]: replaceAt(value[key], rest, content),
	});
}

/** Sound JSON but for one part at any depth, which is missing or holds anything. */
export function damage(sound) {
	return fc
		.tuple(fc.constantFrom(...listPaths(sound)), badValue)
		.map(([path, content]) =>
			JSON.parse(JSON.stringify(replaceAt(sound, path, content) ?? null)),
		);
}
