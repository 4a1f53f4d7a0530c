<!doctype html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover"
		/>
		<title>%WEB_TITLE%</title>
		<meta
			name="theme-color"
			content="#ffffff"
			media="(prefers-color-scheme: light)"
		/>
		<meta
			name="theme-color"
			content="#000000"
			media="(prefers-color-scheme: dark)"
		/>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icon-192.png" />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				margin: 0;
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* The ground is right before the app's script has arrived. */
			html {
				background: #ffffff;
			}
			html[data-theme="dark"] {
				background: #000000;
			}
			@media (prefers-color-scheme: dark) {
				html:not([data-theme="light"]) {
					background: #000000;
				}
			}
		</style>
		<script>
			try {
				const { state } = JSON.parse(
					localStorage.getItem("coatcheck.settings"),
				);
				document.documentElement.dataset.theme = state.theme;
			} catch {
				// Without saved settings, the system's theme holds.
			}
			// The browser loads its date tables on first use, which is slow: have it
			// done while the app's script downloads.
			setTimeout(() =>
				new Intl.DateTimeFormat("en-US", { hour: "2-digit" }).format(),
			);
			addEventListener("load", () =>
				navigator.serviceWorker?.register("/sw.js"),
			);
		</script>
	</head>
	<body>
		<noscript style="color: #767676">Coatcheck needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
