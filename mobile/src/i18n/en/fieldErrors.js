export const fieldErrors = {
  required: 'Fill this in.',
  invalid: 'This value is not valid.',
  unknown_field: 'This field is not expected. Update the app.',
  name_too_long: 'Use at most 120 characters.',
  text_too_long: 'Use at most 500 characters.',
  part_too_short: 'Enter at least 4 characters of the part number.',
  part_too_long: 'A part number has at most 40 characters.',
  invalid_email: 'Enter an e-mail address such as name@business.com.',
  invalid_phone:
    'Enter a phone number with its area code, such as 0212 555 01 42.',
  invalid_tax_id: 'A tax ID has 10 or 11 digits.',
  invalid_city: 'Choose one of the 81 provinces.',
  invalid_postcode: 'A postcode has 5 digits.',
  invalid_code: 'The code has 8 digits.',
  invalid_quantity: 'Enter a quantity from 1 to 999.',
  invalid_limit: 'Enter a number from 0 to 999.',
  too_many_lines: 'The cart holds at most 200 lines for one centre.',
};
