<!doctype html>
<html lang="en-GB">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="theme-color" media="(prefers-color-scheme: light)" content="#f5f5f5" />
		<meta name="theme-color" media="(prefers-color-scheme: dark)" content="#060607" />
		<meta name="robots" content="noindex" />
		<link rel="manifest" href="/app/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
		<title>%WEB_TITLE%</title>
		<style>
			html {
				color-scheme: light dark;
			}
			html.light {
				color-scheme: light;
			}
			html.dark {
				color-scheme: dark;
			}
			html,
			body,
			#root {
				height: 100%;
				/* Pulling down would reload the app. */
				overscroll-behavior: none;
			}
			body {
				overflow: hidden;
				background: var(--background);
			}
			#root {
				display: flex;
			}
			/* Focusing a field in a sheet that is still sliding in would scroll the sheet's frame. */
			.sheet-stage > * {
				overflow: clip !important;
			}
		</style>
	</head>
	<body>
		<noscript>Couples Journal needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
