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
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #000;
        color: #f5f5f5;
        font:
          14px system-ui,
          sans-serif;
      }
      #root {
        display: flex;
        height: calc(100dvh - 24px);
        background: #000;
      }
      /* A phone has no scrollbars, and never scrolls a view that clips. */
      #root * {
        scrollbar-width: none;
      }
      #root > * {
        overflow: clip;
      }
      /* As on a phone, a screen below the top one keeps its layout. */
      #root [style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      #root :is(input, textarea, h1):focus {
        outline: none;
      }
      #announcer {
        position: fixed;
        top: 0;
        clip-path: inset(50%);
      }

      /* In a narrow window, the bar below the app opens the controls. */
      #controls-toggle {
        display: block;
        width: 120px;
        height: 24px;
        margin: auto;
        padding: 10px 0;
        border: 0;
        background: #555 content-box;
      }
      #controls {
        gap: 14px;
        width: 230px;
        padding: 24px;
        border: 0;
        background: #242424;
      }
      #controls:popover-open,
      #controls label {
        display: grid;
      }
      #controls :is(button, select) {
        width: 230px;
        margin-top: 4px;
        padding: 10px;
        font: inherit;
      }

      @media (min-width: 700px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          background: #242424;
        }
        #root {
          width: 390px;
          height: 100dvh;
        }
        #controls-toggle {
          display: none;
        }
        #controls {
          position: static;
          display: grid;
          margin: 0;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <button
      id="controls-toggle"
      popovertarget="controls"
      title="Developer controls"
    ></button>
    <aside id="controls" popover></aside>
    <div id="announcer" role="status"></div>
  </body>
</html>
