import './ordering/search.js';
import './ordering/cart.js';
import './ordering/checkout.js';
import './ordering/submitting-again.js';
import './ordering/orders.js';
import './ordering/payments.js';
import './ordering/payment-contract.js';
