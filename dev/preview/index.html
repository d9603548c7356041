<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ratewright preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 24px;
        margin: 16px;
        background: #dde4ea;
        font:
          15px system-ui,
          sans-serif;
      }
      iframe {
        flex: none;
        max-height: calc(100vh - 48px);
        border: 8px solid #111a22;
        border-radius: 24px;
        background: #fafbfc;
      }
      form,
      label {
        display: grid;
        gap: 4px;
      }
      form {
        gap: 12px;
        width: 180px;
      }
      h1 {
        margin: 0;
        font-size: 17px;
      }
      select,
      button {
        padding: 6px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Ratewright" src="./app.html" width="390" height="844"></iframe>
    <form>
      <h1>Preview controls</h1>
      <label
        >Screen
        <select name="screenSize">
          <option value="390x844">Phone</option>
          <option value="360x640">Small phone</option>
          <option value="844x390">Phone, landscape</option>
          <option value="1024x768">Tablet</option>
        </select></label
      >
      <label
        >Network
        <select name="network">
          <option value="online">Online</option>
          <option value="offline">Offline</option>
        </select></label
      >
      <label
        >Entitlement
        <select name="plan">
          <option value="trial">Trial</option>
          <option value="yearly">Active</option>
          <option value="none">None</option>
        </select></label
      >
      <label
        >Store
        <select name="storeBehavior">
          <option value="succeeds">Succeeds</option>
          <option value="cancels">Cancels</option>
          <option value="staysPending">Stays pending</option>
          <option value="fails">Fails</option>
          <option value="timesOut">Times out</option>
        </select></label
      >
      <button type="button" value="small">Load a sample shop</button>
      <button type="button" value="large">Load ten years of work</button>
      <button type="button" value="empty">Erase this device</button>
    </form>
    <script type="module" src="./controlPanel.ts"></script>
  </body>
</html>
