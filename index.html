<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FAF5EC" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#1C1917" />
    <title>Saved Places</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #faf5ec;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--accent);
        outline-offset: 2px;
      }
      /* A screen's title takes the focus when the screen opens, but is no control. */
      h1:focus {
        outline: none;
      }
      /* The navigator hides a covered screen with `display`, and going back would then lay all of it out again. */
      @supports (content-visibility: hidden) {
        #root [aria-hidden='true'][style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
        }
      }
      div:has(> [data-list-cell]) {
        reading-flow: source-order;
      }
      /* Japanese has no spaces, and would otherwise break in the middle of a word. */
      html:lang(ja) {
        line-break: strict;
        word-break: auto-phrase;
      }
      h2 {
        text-wrap-style: balance;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1917;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Saved Places needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/app/browser.web.tsx"></script>
  </body>
</html>
