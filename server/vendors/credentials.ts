import type { Parser } from "@coatcheck/core/api/lenient";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod/v3";
import type { ServiceAccount } from "./googleClient";
import { nameFault } from "./Network";

/** Null when none of a service's settings is given. Half of them is an error. */
export function allOrNone<Shape extends z.ZodRawShape>(
	shape: Shape,
): Parser<z.infer<z.ZodObject<Shape>> | null> {
	return z.preprocess(
		(env) =>
			Object.keys(shape).some((name) => name in Object(env)) ? env : null,
		z.object(shape).nullable(),
	);
}

/** A path, read at start so that a wrong file stops the server and not the first push. */
function fileOf<Content>(
	expected: string,
	read: (bytes: Buffer) => Content,
): Parser<Content> {
	return z.string().transform((path, context) => {
		try {
			return read(readFileSync(path));
		} catch (error) {
			const message = `Expected the path of ${expected} (${nameFault(error)})`;
			context.addIssue({ code: "custom", message, fatal: true });
			return z.NEVER;
		}
	});
}

function readKey(pem: string | Buffer, type: "ec" | "rsa"): string {
	const key = createPrivateKey(pem);
	if (key.asymmetricKeyType !== type) throw new TypeError(`Not an ${type} key`);
	return String(key.export({ type: "pkcs8", format: "pem" }));
}

const serviceAccountSchema = z.object({
	project_id: z.string(),
	client_email: z.string(),
	private_key: z.string(),
});

export const appleKeyFile = fileOf("a .p8 key from Apple", (bytes) =>
	readKey(bytes, "ec"),
);

export const certificateFile = fileOf(
	"a certificate",
	(bytes) => new X509Certificate(bytes).raw,
);

export const serviceAccountFile = fileOf(
	"a Google service account's JSON key",
	(bytes): ServiceAccount => {
		const file = serviceAccountSchema.parse(
			JSON.parse(new TextDecoder().decode(bytes)),
		);
		return {
			projectId: file.project_id,
			email: file.client_email,
			key: readKey(file.private_key, "rsa"),
		};
	},
);

export const appleIdSchema = z
	.string()
	.regex(/^[A-Z\d]{10}$/, "Expected ten capitals and digits");

export const appIdSchema = z
	.string()
	.regex(/^[\w-]+(\.[\w-]+)+$/, "Expected an id such as com.example.app");
