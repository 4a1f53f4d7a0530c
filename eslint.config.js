const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TESTS = ["test/**", "**/*.test.ts"];

const HEAVY = {
	regex: "^(zod|date-fns|@expo/vector-icons)$",
	message: "Import zod/v3, one date-fns function or one icon set by its path.",
};
const DEV = {
	regex: "(^|/)dev(/|$)",
	message: "Only dev/ and tests may use a stand-in.",
};
const PLATFORM = {
	regex: "^(@|\\.\\.)/(platform|modules)/|^@coatcheck/server",
	message: "Use services/. Only an entry point chooses implementations.",
};
const IMPURE = {
	regex: "^(node:|react|expo|@/|@coatcheck/)",
	message: "core has no React, Node or I/O.",
};
const APP = {
	regex: "^(react|expo|@/)",
	message: "The server runs without Expo.",
};

const forbid = (...patterns) => ({
	"no-restricted-imports": ["error", { patterns: [HEAVY, ...patterns] }],
});

module.exports = defineConfig([
	globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results"]),
	expoConfig,
	{ files: ["**/*.config.js"], languageOptions: { globals: globals.node } },
	{
		files: ["**/*.ts", "**/*.tsx"],
		ignores: TESTS,
		rules: {
			"@typescript-eslint/explicit-module-boundary-types": "error",
			"@typescript-eslint/no-explicit-any": "error",
			"@typescript-eslint/no-non-null-assertion": "error",
			"@typescript-eslint/consistent-type-imports": "error",
			...forbid(DEV, PLATFORM),
		},
	},
	{ files: ["index.tsx", "platform/**"], ignores: TESTS, rules: forbid(DEV) },
	{ files: ["dev/**"], rules: forbid() },
	{ files: ["server/**"], ignores: TESTS, rules: forbid(DEV, APP) },
	{
		files: ["core/**"],
		ignores: TESTS,
		rules: {
			...forbid(DEV, IMPURE),
			"no-restricted-properties": [
				"error",
				{
					object: "Date",
					property: "now",
					message: "Take the time as an argument.",
				},
			],
		},
	},
]);
