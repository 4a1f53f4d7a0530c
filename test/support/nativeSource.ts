import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import ts from "typescript";

const findAll = (text, pattern) =>
	[...text.matchAll(pattern)].map(([, found]) => found);

/** The names that a module's Swift or Kotlin shows to JavaScript, read from its text. */
export function readNativeModule(folder) {
	const source = readdirSync(folder, { recursive: true })
		.filter((file) => /\.(swift|kt)$/.test(file))
		.map((file) => readFileSync(join(folder, file), "utf8"))
		.join("\n");
	const functions = [...source.matchAll(/AsyncFunction\("(\w+)"\)(.*?)->/gs)];
	// A top-level `toName`, up to the bracket that closes it at the margin.
	const builders = [
		...source.matchAll(/^(?:\w+ )?func? to(\w+)\((.*?)^[})]$/gms),
	];
	return {
		source,
		names: findAll(source, /\bName\("(\w+)"\)/g),
		events: findAll(source, /\bEvents\("(\w+)"\)/g),
		sentEvents: findAll(source, /sendEvent\("(\w+)"/g),
		parameters: Object.fromEntries(
			functions.map(([, name, head]) => [name, findAll(head, /(\w+):/g)]),
		),
		/** The keys or values that each builder writes. */
		shapes: Object.fromEntries(
			builders.map(([, name, body]) => [
				name,
				findAll(body, /"(\w+)"/g).sort(),
			]),
		),
	};
}

/** The same names, as the TypeScript file of the module `name` declares them. */
export function readDeclaredModule(folder, name) {
	const text = readFileSync(join(folder, `${name}.ts`), "utf8");
	const file = ts.createSourceFile(name, text, ts.ScriptTarget.Latest, true);
	const types = file.statements.filter(
		(node) =>
			ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node),
	);
	const nameOf = (node) => node.name.text;
	const listWords = ({ members, type }) =>
		members?.map(nameOf) ?? type.types.map(({ literal }) => literal.text);
	const module = types.find((node) => nameOf(node) === name);
	return {
		names: findAll(text, /requireNativeModule<\w+>\("(\w+)"\)/g),
		events: findAll(text, /addListener\(event: "(\w+)"/g),
		parameters: Object.fromEntries(
			module.members
				.filter((method) => nameOf(method) !== "addListener")
				.map((method) => [nameOf(method), method.parameters.map(nameOf)]),
		),
		shapes: Object.fromEntries(
			types
				.filter((node) => node !== module)
				.map((node) => [nameOf(node), listWords(node).sort()]),
		),
	};
}
