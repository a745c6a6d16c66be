<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Golf Scorecard Trips</title>
    <meta name="description" content="One card for the whole group, signal or not." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fafdf9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f1511" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      /* The front door, as components/common/FrontDoor draws it, shown until the script has loaded. */
      :root {
        --ground: #fafdf9;
        --text: #191c1a;
        --muted: #414942;
        --far: #2d7a4f;
        --near: #004922;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ground: #0f1511;
          --text: #e3e7e1;
          --muted: #c0c9bf;
          --far: #1f5c3a;
          --near: #0c3d21;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      body {
        background: var(--ground);
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      [data-card-button]:enabled:active {
        background-image: linear-gradient(#8885, #8885);
      }
      #door {
        position: fixed;
        inset: 0;
        padding: 16vh 24px 0;
        text-align: center;
        font-family: Roboto, 'Helvetica Neue', Helvetica, Arial, sans-serif;
      }
      body:has(main) #door {
        display: none;
      }
      #door img {
        display: block;
        margin: auto;
      }
      #door h1 {
        margin: 24px 0 8px;
        font-size: 28px;
        line-height: 36px;
        color: var(--text);
      }
      #door p {
        margin: 0;
        font-size: 16px;
        line-height: 24px;
        color: var(--muted);
      }
      #door svg {
        position: absolute;
        left: 0;
        bottom: 0;
        width: 100%;
        height: 80px;
      }
    </style>
  </head>
  <body>
    <div id="door">
      <img src="/icon.svg" alt="" width="112" height="112" />
      <h1>Golf Scorecard Trips</h1>
      <p>One card for the whole group, signal or not.</p>
      <noscript><p>Turn on JavaScript to use it.</p></noscript>
      <svg viewBox="0 0 390 80" preserveAspectRatio="none" aria-hidden="true">
        <path
          fill="var(--far)"
          d="M0 7C40 -2 85 -2 125 8C155 15 170 26 195 26S235 15 265 8C305 -2 350 -2 390 7V80H0Z"
        />
        <path
          fill="var(--near)"
          d="M0 20C40 8 85 6 125 17C155 25 170 42 195 42S235 25 265 17C305 6 350 8 390 20V80H0Z"
        />
      </svg>
    </div>
    <div id="root"></div>
  </body>
</html>
