<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Çekuye stand-in server</title>
    <style>
      main {
        display: grid;
        gap: 16px;
        max-width: 420px;
        margin: 48px auto;
        padding: 0 16px;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      h1,
      p {
        margin: 0;
      }
      label {
        display: grid;
        gap: 4px;
      }
      select,
      button {
        min-height: 48px;
        padding: 0 12px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Stand-in server</h1>
      <p>These switches apply to every request that the app makes.</p>
      <label>
        Delay
        <select id="delay">
          <option value="0">None</option>
          <option value="1000">1 second</option>
          <option value="5000">5 seconds</option>
          <option value="60000">1 minute</option>
        </select>
      </label>
      <label>
        Failure
        <select id="failure">
          <option value="null">None</option>
          <option value="500">500 Internal Server Error</option>
          <option value="429">429 Too Many Requests</option>
        </select>
      </label>
      <button id="publish" type="button">Publish a dictionary update</button>
      <p id="status" role="status"></p>
    </main>
    <script type="module">
      const delaySelect = document.getElementById("delay");
      const failureSelect = document.getElementById("failure");
      const statusText = document.getElementById("status");

      async function sendRequest(path, options, successText) {
        statusText.textContent = "Working…";
        const response = await fetch(path, options);
        statusText.textContent = response.ok ? successText : (await response.json()).message;
      }

      document.addEventListener("change", () => {
        const body = JSON.stringify({
          delayMs: Number(delaySelect.value),
          failureStatus: JSON.parse(failureSelect.value),
        });
        sendRequest(
          "/dev/switches",
          { method: "PUT", headers: { "content-type": "application/json" }, body },
          "Saved.",
        );
      });
      document.getElementById("publish").addEventListener("click", () => {
        sendRequest("/dev/publish", { method: "POST" }, "Published. Check for an update in the app's settings.");
      });

      const switches = await (await fetch("/dev/switches")).json();
      delaySelect.value = String(switches.delayMs);
      failureSelect.value = String(switches.failureStatus);
    </script>
  </body>
</html>
