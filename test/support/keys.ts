import { execFileSync } from "node:child_process";
import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

function makeKey(type, options) {
	const { privateKey, publicKey } = generateKeyPairSync(type, options);
	const pem = privateKey.export({ type: "pkcs8", format: "pem" });
	return { pem, privateKey, publicKey };
}

/** Like a .p8 file from Apple. */
export const makeAppleKey = () => makeKey("ec", { namedCurve: "P-256" });

export const makeGoogleKey = () => makeKey("rsa", { modulusLength: 2048 });

/** Valid for two days from now. Self-signed unless it has an `issuer`. */
export function makeCertificate(name, extensions, issuer?) {
	const key = makeAppleKey();
	const folder = mkdtempSync(join(tmpdir(), "coatcheck-certificate-"));
	const save = (file, text) => {
		writeFileSync(join(folder, file), text);
		return join(folder, file);
	};
	try {
		const args = [
			...["req", "-x509", "-days", "2", "-subj", `/CN=${name}`],
			...["-config", save("empty.cnf", ""), "-key", save("own.key", key.pem)],
			...extensions.flatMap((extension) => ["-addext", extension]),
		];
		if (issuer) {
			args.push("-CA", save("issuer.pem", issuer.certificate));
			args.push("-CAkey", save("issuer.key", issuer.key.pem));
		}
		const certificate = execFileSync("openssl", args, { encoding: "utf8" });
		return { key, certificate };
	} finally {
		rmSync(folder, { recursive: true });
	}
}
