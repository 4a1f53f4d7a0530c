import express from "express";
import { jwtVerify } from "jose";
import { randomUUID } from "node:crypto";
import { listen } from "../../dev/backend/listen";
import { makeGoogleKey } from "./keys";
import { createScript, play } from "./vendorReplies";

const key = makeGoogleKey();

export const SERVICE_ACCOUNT = {
	projectId: "coatcheck-test",
	email: "server@coatcheck.test",
	key: key.pem,
};

export const googleError = (code, more = {}) => ({
	status: code,
	body: { error: { code, message: "Refused", ...more } },
});

/** Google's sign-in for service accounts, in front of one API's `routes`. */
export async function startGoogle(scope, routes) {
	const script = createScript();
	const accessTokens = [];
	const liveTokens = new Set();

	async function grant({ grant_type, assertion }) {
		const signed = await jwtVerify(assertion, key.publicKey, {
			issuer: SERVICE_ACCOUNT.email,
			audience: "https://oauth2.googleapis.com/token",
		}).catch(() => null);
		if (!grant_type.endsWith(":jwt-bearer") || signed?.payload.scope !== scope)
			return { status: 400, body: { error: "invalid_grant" } };
		const token = randomUUID();
		accessTokens.push(token);
		liveTokens.add(`Bearer ${token}`);
		return { status: 200, body: { access_token: token, expires_in: 3599 } };
	}

	const app = express()
		.post(
			"/oauth2.googleapis.com/token",
			express.urlencoded(),
			async (request, response) => {
				const reply = script.next("signIn") ?? (await grant(request.body));
				play(reply, request, response);
			},
		)
		.use((request, response, next) =>
			liveTokens.has(request.get("authorization"))
				? next()
				: play(
						googleError(401, { status: "UNAUTHENTICATED" }),
						request,
						response,
					),
		)
		.use(express.json(), routes);

	return {
		...(await listen(app)),
		accessTokens,
		revokeAccessTokens: () => liveTokens.clear(),
		answerSignIn: (...replies) => script.answer("signIn", ...replies),
	};
}
