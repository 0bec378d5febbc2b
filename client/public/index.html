<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="theme-color" content="#F9FAFB" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-180.png" />
    <title>Barbershop</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #2563eb !important;
        outline-offset: 1px;
      }
      /* The calendar's light buttons, which keep no pressed state. */
      button.plain:active {
        opacity: 0.7;
      }
      /* A field's frame shows its focus. */
      input:focus-visible:not([type='checkbox']),
      select:focus-visible,
      textarea:focus-visible {
        outline: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
