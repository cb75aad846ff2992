<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="description" content="Order bricks and choose the best delivery bid." />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      :where(#root, [aria-modal]) :where(button, h1, h2, h3) {
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        text-align: start;
      }
      :where(#root, [aria-modal]) :where(a) {
        text-decoration: none;
      }
      [data-glyph]::before {
        content: attr(data-glyph);
      }
    </style>
  </head>
  <body>
    <noscript>BrickBid needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
