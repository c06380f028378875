<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <meta name="theme-color" content="#c2500a" />
    <link rel="icon" href="./assets/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <title>Forecourt</title>
    <style>
      /* The app fills the window and scrolls by itself. */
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

      /* Shows until the app has drawn something, in the accent of config/theme.ts. */
      #root:not(:empty) + #launch {
        display: none;
      }
      #launch {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 20px;
        background: #c2500a;
        color: #ffffff;
        font:
          700 28px/34px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          sans-serif;
      }
      #launch::after {
        content: '';
        width: 22px;
        height: 22px;
        border: 3px solid;
        border-right-color: transparent;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch" role="status">Forecourt<noscript>JavaScript is turned off.</noscript></div>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
