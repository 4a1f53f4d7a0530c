import { jwtVerify } from "jose";
import { once } from "node:events";
import { createSecureServer } from "node:http2";
import { text } from "node:stream/consumers";
import { createApnsSender } from "../../server/push/apnsSender";
import { makeAppleKey, makeCertificate } from "./keys";
import { createScript, PATIENT_MS, play } from "./vendorReplies";

const KEY_ID = "APNSKEY123";
const TEAM_ID = "TEAM123456";
const BUNDLE_ID = "test.coatcheck";

export const apnsError = (status, reason, timestamp?) => ({
	status,
	body: { reason, timestamp },
});

function findFault({ method, url, headers }, body) {
	if (method !== "POST") return apnsError(405, "MethodNotAllowed");
	if (!/^\/3\/device\/[^/?]+$/.test(url)) return apnsError(404, "BadPath");
	if (headers["apns-topic"] !== BUNDLE_ID) return apnsError(400, "BadTopic");
	if (headers["apns-push-type"] !== "alert")
		return apnsError(400, "InvalidPushType");
	if (!/^\d{10}$/.test(headers["apns-expiration"]))
		return apnsError(400, "BadExpirationDate");
	if (Buffer.byteLength(headers["apns-collapse-id"] ?? "") > 64)
		return apnsError(400, "BadCollapseId");
	if (!body) return apnsError(400, "PayloadEmpty");
	if (Buffer.byteLength(body) > 4096) return apnsError(413, "PayloadTooLarge");
}

function toPush({ token, headers, body }) {
	const payload = JSON.parse(body);
	return {
		token,
		...payload.aps.alert,
		placeId: payload.body.placeId,
		collapseId: headers["apns-collapse-id"],
		expiresAt: headers["apns-expiration"] * 1000,
		isSilent: !payload.aps.sound,
	};
}

/**
 * APNs on loopback, and the real `sender` aimed at it. `delivered` lists the
 * accepted pushes; `answer(token, ...replies)` lines up other replies.
 * `options` is plain JSON, for `createApnsSender` in another process.
 */
export async function startApns({ timeoutMs = PATIENT_MS } = {}) {
	const signingKey = makeAppleKey();
	const tls = makeCertificate("APNs", ["subjectAltName=DNS:localhost"]);
	const script = createScript();
	const requests = [];
	const delivered = [];
	const connections = [];
	const checkedTokens = new Map();

	function isAuthorized(header = "") {
		if (!checkedTokens.has(header)) {
			const isGood = jwtVerify(
				header.match(/^bearer (.+)/)?.[1],
				signingKey.publicKey,
				{ algorithms: ["ES256"], issuer: TEAM_ID, maxTokenAge: "1h" },
			).then(
				({ protectedHeader }) => protectedHeader.kid === KEY_ID,
				() => false,
			);
			checkedTokens.set(header, isGood);
		}
		return checkedTokens.get(header);
	}

	async function handle(request, response) {
		const { url, headers } = request;
		const body = await text(request).catch(() => "");
		const token = decodeURIComponent(url.split("/").at(-1));
		requests.push({ token, headers, body });
		const refusal = (await isAuthorized(headers.authorization))
			? (findFault(request, body) ?? script.next(token))
			: apnsError(403, "InvalidProviderToken");
		if (!refusal) delivered.push(toPush({ token, headers, body }));
		play(refusal ?? { status: 200 }, request, response);
	}

	const server = createSecureServer(
		{ key: tls.key.pem, cert: tls.certificate },
		handle,
	);
	server.on("session", (session) => connections.push(session));
	await once(server.listen(0, "localhost"), "listening");

	const options = {
		token: { key: signingKey.pem, keyId: KEY_ID, teamId: TEAM_ID },
		bundleId: BUNDLE_ID,
		host: {
			address: "localhost",
			port: server.address().port,
			ca: [tls.certificate],
		},
		timeoutMs,
	};
	const sender = createApnsSender(options);

	return {
		sender,
		options,
		requests,
		delivered,
		connections,
		answer: script.answer,
		async close() {
			await sender.close();
			for (const session of connections) session.destroy();
			await new Promise((resolve) => server.close(resolve));
		},
	};
}
