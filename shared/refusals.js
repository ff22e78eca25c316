/** Every refusal's stable code, with its HTTP status and English detail. */
export const REFUSALS = {
  unreadable: [400, 'The request could not be read.'],

  unauthenticated: [401, 'Sign in to continue.'],
  wrong_feed_key: [401, 'The feed key is missing or wrong.'],
  wrong_signature: [401, 'The signature is missing, wrong or too old.'],

  forbidden: [403, 'Your role cannot do this.'],
  business_not_approved: [403, 'This business is not approved yet.'],
  business_suspended: [403, 'This business is suspended.'],
  duplicate_tax_id: [403, 'This business already has an account.'],
  email_taken: [403, 'This e-mail address already has an account.'],
  sub_user_limit: [403, 'The sub-user limit has been reached.'],
  address_limit: [403, 'A business can save at most 200 addresses.'],
  business_address: [403, 'The business address cannot be deleted.'],
  link_required: [403, 'This centre has not approved your business.'],
  brand_not_authorised: [403, 'This centre is not authorised for that brand.'],
  orders_open: [403, 'The account cannot be deleted while an order is open.'],

  not_found: [404, 'Not found.'],

  stale: [409, 'This changed while you were looking at it.'],
  prices_changed: [409, 'Prices have changed.'],
  move_not_allowed: [409, 'That is not possible in the current status.'],
  payment_required: [409, 'This order must be paid before it is accepted.'],
  not_payable: [409, 'This order cannot be paid by card now.'],

  too_large: [413, 'The request is too large.'],

  invalid: [422, 'Some values are not valid.'],
  wrong_code: [422, 'The code is wrong or has expired.'],
  cart_changed: [422, 'The cart has changed.'],
  part_unavailable: [422, 'The centre no longer lists a part in this order.'],
  option_unavailable: [422, 'The centre does not offer that option.'],
  key_used: [422, 'This idempotency key already placed another order.'],
  stock_refused: [422, 'The stock file was refused, and nothing changed.'],

  too_many_requests: [429, 'Too many requests. Try again later.'],

  server_error: [500, 'Something went wrong on our side.'],
  unavailable: [503, 'The service is not available right now.'],
  mail_unavailable: [503, 'The code could not be sent. Try again shortly.'],
};
