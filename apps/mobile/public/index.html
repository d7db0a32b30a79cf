<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171613" media="(prefers-color-scheme: dark)" />
    <title>Family Chores</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html {
        --page: #faf7f1;
        --focus: #17694a;
      }
      @media (prefers-color-scheme: dark) {
        html {
          --page: #171613;
          --focus: #6fd3a4;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        background: var(--page);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Family Chores needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
