import which from "which";

const executablePath =
	process.env.CHROMIUM_PATH ??
	["chromium", "chromium-browser", "google-chrome"]
		.map((name) => which.sync(name, { nothrow: true }))
		.find(Boolean);

if (!executablePath)
	throw new Error(
		"Chromium was not found: put it on PATH or set CHROMIUM_PATH",
	);

export const launchOptions = {
	executablePath,
	args: ["--disable-gpu", "--disable-quic"],
};
