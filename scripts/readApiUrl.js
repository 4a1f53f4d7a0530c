/**
 * The server's address, for a release. Metro's config asks for it, because Expo
 * reads the app's config before it has loaded .env.
 */
function readApiUrl() {
	const address = process.env.EXPO_PUBLIC_API_URL ?? "";
	const url = URL.canParse(address) ? new URL(address) : null;
	// Requests carry the install's only secret, so plain HTTP must stay on the machine.
	const isLocal =
		url?.protocol === "http:" &&
		/^(127\.0\.0\.1|(.+\.)?localhost)$/.test(url.hostname);
	if (url?.protocol === "https:" || isLocal) return address;
	throw new Error(
		`EXPO_PUBLIC_API_URL is ${address ? `"${address}"` : "not set"}. A release needs your server's HTTPS address, such as https://api.example.com, in .env or the environment. To try the app without a server, run "npm run dev".`,
	);
}

module.exports = { readApiUrl };
