<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twopurse</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel.css" />
    <link rel="stylesheet" href="/homeScreen.css" />
    <script src="/panel.js" defer></script>
  </head>
  <body>
    <div class="phone">
      <iframe id="app" title="Twopurse" allow="camera; clipboard-write"></iframe>
    </div>
    <aside>
      <h1>Twopurse</h1>
      <section>
        <h2>Demo couple</h2>
        <p>Six months of history. Open a second browser profile to be the other half.</p>
        <button data-user="maya">Sign in as Maya</button>
        <button data-user="theo">Sign in as Theo</button>
      </section>
      <section>
        <h2>Phone</h2>
        <label><input id="airplane" type="checkbox" autocomplete="off" /> Airplane mode</label>
        <button data-action="entry">Quick action: add</button>
        <button data-action="scan">Quick action: scan</button>
      </section>
      <section>
        <h2>Text size</h2>
        <select id="text-size" aria-label="The phone’s text size" autocomplete="off">
          <option value="1">Default</option>
          <option value="1.35">Large</option>
          <option value="2">Largest</option>
        </select>
      </section>
      <section>
        <h2>Screen lock</h2>
        <p>Another browser tab counts as time away from the app.</p>
        <select id="screen-lock" aria-label="The phone’s screen lock" autocomplete="off">
          <option value="biometrics">Face ID</option>
          <option value="passcode">Passcode only</option>
          <option value="none">None</option>
        </select>
      </section>
      <section>
        <h2>Store</h2>
        <p>It charges nothing. A waiting purchase goes through when the store sells again.</p>
        <select id="store" aria-label="What the store does" autocomplete="off">
          <option value="sells">Sells</option>
          <option value="waits">Waits for approval</option>
          <option value="refuses">Refuses</option>
          <option value="unreachable">Can’t be reached</option>
        </select>
        <button id="refund">Refund purchases</button>
      </section>
      <section>
        <h2>Inbox</h2>
        <p>Sign in with any address, and its code arrives here.</p>
        <ul id="inbox"></ul>
      </section>
    </aside>
    <section>
      <h2>Home screen</h2>
      <p>The widgets, drawn from the app’s snapshot.</p>
      <div id="widgets"></div>
    </section>
  </body>
</html>
