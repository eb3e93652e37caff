<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <title>Libreta</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f1f2ee, #0b0c0a);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A control that gets the focus scrolls clear of the floating tab bar. */
      main div {
        scroll-padding-bottom: 96px;
      }
      input {
        text-overflow: ellipsis;
      }
      /* Inset, so that a rounded group does not clip the ring. */
      :where(:focus-visible) {
        outline: 2px solid light-dark(#131411, #f1f3ec);
        outline-offset: -2px;
      }
      /* A title gets the focus after a navigation, and is not a control. */
      h1:focus {
        outline: none;
      }
      /* A control's fill covers its outline, so ::after draws the ring, in two tones for lime, light and dark fills. */
      [role]:not(h1, input, [contenteditable]):focus-visible {
        outline-color: transparent;
        &::after {
          content: '';
          position: absolute;
          inset: 0;
          border: 2px solid light-dark(#131411, #f1f3ec);
          border-radius: inherit;
          box-shadow: inset 0 0 0 2px light-dark(#ffffff, #131411);
          pointer-events: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Libreta necesita JavaScript. Libreta needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
