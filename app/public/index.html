<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#faf5ec" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#181411" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #faf5ec;
      }
      #root {
        display: flex;
      }
      /* The splash image, shown until the app renders. */
      #root:empty {
        background: url('/icons/icon.svg') center / 120px no-repeat;
      }
      /* The navigators leave a covered screen displayed, where it would take the focus and be printed. */
      [aria-hidden='true'] :is(main, nav) {
        visibility: hidden;
      }
      /* Does the same, but keeps a covered screen's styles and layout for going back. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'] main {
          content-visibility: hidden;
          visibility: visible;
        }
      }
      /* Leaves room for the focus ring when its element is scrolled into view. */
      :focus {
        scroll-margin: 12px;
      }
      :root :focus-visible {
        outline: 3px solid #1b5e43;
        outline-offset: 2px;
      }
      /* A title takes the focus when its screen opens, but is not a control. */
      :root :is(h1, h2):focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        :root :focus-visible {
          outline-color: #8ad3ac;
        }
        body {
          background: #181411;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Please turn on JavaScript to use this app.</p>
      <p lang="tr">Bu uygulamayı kullanmak için lütfen JavaScript’i açın.</p>
      <p lang="ar" dir="rtl">يُرجى تفعيل JavaScript لاستخدام هذا التطبيق.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
