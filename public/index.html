<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Rebond</title>
    <meta name="apple-mobile-web-app-title" content="Rebond" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* A swipe beside the table must not reload the page. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #old-browser {
        max-width: 32em;
        margin: 0 auto;
        padding: 0 24px;
        font: 16px/1.5 sans-serif;
        color: #002b5b;
      }
      #old-browser h1 {
        margin: 32px 0 8px;
        font-size: 20px;
        font-weight: bold;
      }
    </style>
  </head>
  <body>
    <noscript>Rebond needs JavaScript. Rebond a besoin de JavaScript.</noscript>
    <div id="old-browser" hidden>
      <div lang="fr">
        <h1>Ce navigateur est trop ancien pour Rebond</h1>
        <p>
          Sur iPad ou iPhone, installez la version 15.4 du système ou une plus récente. Ailleurs,
          mettez votre navigateur à jour.
        </p>
      </div>
      <h1>This browser is too old for Rebond</h1>
      <p>
        On an iPad or iPhone, update the system to version 15.4 or later. Elsewhere, update your
        browser.
      </p>
    </div>
    <script>
      // Safari gained all three in 15.4. This is ES5, so that any browser can run it.
      if (!(Object.hasOwn && Array.prototype.at && Array.prototype.findLast)) {
        document.getElementById('old-browser').removeAttribute('hidden');
        // The app's script comes later in the page, and must not run.
        window.stop();
      }
    </script>
    <div id="root"></div>
  </body>
</html>
