// Anyone can type this address, so the page claims nothing about the money.
export const RETURN_PAGE = `<!doctype html>
<html lang="tr">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Otobanko</title>
  <main style="font: 16px/1.5 system-ui; padding: 48px 24px; text-align: center">
    <h1>Otobanko</h1>
    <p>Ödemenizin durumunu görmek için uygulamaya dönün.</p>
    <p lang="en">Go back to the app to see the status of your payment.</p>
  </main>
</html>`;
