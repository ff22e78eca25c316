import { formatMoney } from '@otobanko/shared';
import escapeHtml from 'escape-html';

const page = content => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Stand-in card terminal</title>
  <style>
    body { margin: 0; padding: 24px; background: #eef2f7; color: #14213d; font: 15px/1.5 system-ui }
    main { max-width: 360px; margin: auto; padding: 24px; border-radius: 12px; background: white }
    h1 { margin: 0; font-size: 15px; color: #475569 }
    strong { display: block; font-size: 30px }
    button { width: 100%; min-height: 48px; margin-top: 10px; border: 1px solid #14213d;
      border-radius: 8px; background: white; color: inherit; font: 600 15px system-ui }
    button:first-child { background: #14213d; color: white }
  </style>
  <main><h1>Stand-in card terminal</h1>${content}</main>
</html>`;

export const refusalPage = message => page(`<p>${message}</p>`);

export const paymentPage = ({ orderNumber, amount }) =>
  page(`
    <p>${escapeHtml(orderNumber)}<strong>${escapeHtml(formatMoney(amount))}</strong></p>
    <p>A centre's own page asks for the card here. No money moves on this one.</p>
    <form method="post">
      <button name="choice" value="pay">Pay</button>
      <button name="choice" value="pay_late">Pay, with a late callback</button>
      <button name="choice" value="decline">Decline</button>
    </form>`);
