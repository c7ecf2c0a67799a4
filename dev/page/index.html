<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development tools</title>
    <style>
      body {
        max-width: 44rem;
        margin: auto;
        padding: 1rem;
        background: #faf5ec;
        color: #2a2019;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      section {
        margin-block: 1rem;
        padding: 0 1rem 1rem;
        border: 1px solid #e2d7c6;
        border-radius: 20px;
        background: #fff;
      }
      button {
        min-height: 48px;
        padding: 0 1rem;
        border: 2px solid #1b5e43;
        border-radius: 12px;
        background: none;
        color: #1b5e43;
        font: inherit;
        cursor: pointer;
      }
      .buttons {
        display: flex;
        flex-wrap: wrap;
        gap: 0.5rem;
      }
      #error {
        color: #9e2420;
      }
    </style>
    <script type="module" src="/dev/script.js"></script>
  </head>
  <body>
    <h1>Development tools</h1>
    <p id="error" role="alert"></p>
    <section>
      <h2>Open the app as</h2>
      <div id="people" class="buttons"></div>
    </section>
    <section>
      <h2>Clock</h2>
      <p id="clock"></p>
      <div id="clock-steps" class="buttons"></div>
    </section>
    <section>
      <h2>Codes and messages, newest first</h2>
      <ul id="messages"></ul>
    </section>
  </body>
</html>
