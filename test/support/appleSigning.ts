import { SignJWT } from "jose";
import { X509Certificate } from "node:crypto";
import { makeCertificate } from "./keys";

const IS_AUTHORITY = "basicConstraints=critical,CA:TRUE";

/** A chain with the marks of Apple's, which the real verifier takes if given its root. */
export function makeAppleSigner() {
	const root = makeCertificate("Test root", [IS_AUTHORITY]);
	const intermediate = makeCertificate(
		"Test intermediate",
		[IS_AUTHORITY, "1.2.840.113635.100.6.2.1=ASN1:NULL"],
		root,
	);
	const leaf = makeCertificate(
		"Test leaf",
		["1.2.840.113635.100.6.11.1=ASN1:NULL"],
		intermediate,
	);
	const toDer = ({ certificate }) => new X509Certificate(certificate).raw;
	const x5c = [leaf, intermediate, root].map((link) =>
		toDer(link).toString("base64"),
	);
	return {
		rootCertificate: toDer(root),
		// The certificates are judged at `signedDate`, so it follows the real clock.
		sign: (payload) =>
			new SignJWT({ signedDate: Date.now(), ...payload })
				.setProtectedHeader({ alg: "ES256", x5c })
				.sign(leaf.key.privateKey),
	};
}
