<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tansu</title>
    <link rel="icon" href="/vendor/icon.png" />
    <style>
      html {
        color-scheme: dark;
        scrollbar-width: none;
      }
      body {
        margin: 0;
        background: #242424;
        color: #f5f5f5;
        font:
          14px system-ui,
          sans-serif;
      }
      #root {
        display: flex;
        height: 100dvh;
        background: #000;
        overflow: clip;
      }
      /* A phone has no scrollbars, and never scrolls a view that clips. */
      #root * {
        scrollbar-width: none;
      }
      #root > * {
        overflow: clip;
      }
      #root :is(input, textarea, h1):focus {
        outline: none;
      }
      #controls {
        display: grid;
        gap: 14px;
        width: 230px;
        padding: 24px;
      }
      #controls label {
        display: grid;
        gap: 4px;
      }
      #controls :is(button, select) {
        width: 230px;
        padding: 10px;
        font: inherit;
      }
      #announcer {
        position: fixed;
        top: 0;
        clip-path: inset(50%);
      }
      @media (min-width: 700px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
        }
        #root {
          width: 390px;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="controls"></aside>
    <div id="announcer" role="status"></div>
  </body>
</html>
