<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tabletop Soundboard</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #1b1a18;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #80808066 transparent;
      }
      @media (prefers-reduced-motion) {
        [aria-modal] *,
        [role='status'] * {
          animation-duration: 0s !important;
        }
      }
      /* Light around dark, so that it shows on every colour in every theme. */
      :focus-visible {
        outline: 2px solid #f4f1ea;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #1b1916;
      }
      input:focus-visible {
        outline-color: #bd863f;
        box-shadow: none;
      }
      h1:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Tabletop Soundboard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
