<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B2447" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f3f5f7, #0d1319);
      }
      #root {
        display: flex;
      }
      /* Two tones show on any ground, and inside the edge no card or scroller cuts them off. */
      :focus-visible,
      input:focus-within {
        outline: 3px solid light-dark(#0a4595, #8fbeff);
        outline-offset: -3px;
      }
      :is(a, button, [aria-checked]):focus-visible {
        box-shadow: inset 0 0 0 5px light-dark(#ffffff, #0d1319);
      }
      /* These are not controls: they hold the focus only so that reading goes on from there. */
      :is(h1, h2, [role='dialog']):focus-visible {
        outline: none;
      }
      div[tabindex='-1']:not([role='radio']):focus-visible {
        outline-offset: 2px;
      }
      :is(a, button, input, textarea, [aria-checked]) {
        scroll-margin-block: 32px;
      }
      @media (forced-colors: active) {
        /* Stripes, bars and signatures are nothing but their colours. */
        div:empty {
          forced-color-adjust: none;
        }
        .lucide * {
          stroke: CanvasText;
        }
        button[role] {
          border: 1px solid;
        }
        :is(a, button, div):is([aria-current], [aria-selected='true'], [aria-checked='true']) {
          border: 3px solid Highlight;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
