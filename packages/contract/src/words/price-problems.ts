/** What is wrong with a price list, or with a job asked of one. */
export const priceProblems = {
  multiplier: 'Enter a multiplier above 0 and up to 10, with at most four decimals.',
  free_piece: 'With its cheapest choices and discounts, a piece must still cost at least 1 paisa.',
  free_area:
    'With its cheapest choices and discounts, a square foot and the smallest job must each still cost at least 1 paisa.',
  size_limits: 'The largest size must be at least as wide and as long as the smallest.',
  rate_card_by_area: 'A listing has a rate card or is priced per square foot, but not both.',
  rate_quantities: 'A rate card can have up to {{limit}} quantities.',
  rate_unknown_choice: 'This listing has no choice “{{label}}” in an option named “{{group}}”.',
  rate_other_groups: 'Every rate must name the same options as the first.',
  rate_group_removed:
    'The rate card’s totals depend on “{{group}}”. To remove that option, send a new rate card too.',
  rates_removed:
    'This would remove every rate. Send each renamed choice with its id, or send a new rate card too.',
  options: 'Pick one of this listing’s choices in each group.',
  combination_not_offered: 'This shop does not offer these choices together.',
  qty_not_offered: 'This shop prints these quantities: {{quantities}}.',
  length: 'Enter a length above 0, such as 6 or 2.5, with at most three decimals.',
  length_range: 'A side can be from 1 mm to 100 metres.',
  size_missing: 'Enter the width and height that you want.',
  size_not_offered: 'This shop prints this in its listed sizes only.',
  size_too_small: 'The smallest that this shop prints is {{limit, measure}}, either way round.',
  size_too_large: 'The largest that this shop prints is {{limit, measure}}, either way round.',
  size_costs_nothing: 'This is too small to print. Check the size and its unit.',
  min_qty: 'This shop prints at least {{limit, count}}.',
  line_too_dear: 'One item can cost up to {{limit, rupees}}. Order fewer.',
  grid_no_prices:
    'We found no prices. Copy the cells of your table, with its quantities, and paste them here.',
  grid_too_large: 'A rate card holds up to 1,000 prices and 12 options. Copy one product’s table.',
  grid_no_quantities:
    'The row of cell {{name}} has no quantities above it. Copy the table with its top row.',
  grid_either_way:
    'There are numbers both across and down from cell {{name}}, so either could be the quantities. Add headings, such as Qty and Price, or a word to the choices, as in “300 gsm”.',
  grid_quantity:
    'Cell {{name}} should be a quantity from 1 to 1,00,000, such as 500, but it has “{{text}}”.',
  grid_total:
    'Cell {{name}} should be a total in rupees, such as 1,500 or 180.50, but it has “{{text}}”. Leave it empty if you do not offer it.',
  grid_free:
    'Cell {{name}} has “{{text}}”, which would give the job away. Leave it empty if you do not offer it.',
  grid_split_number:
    '“{{text}}” at cell {{name}} could be one number or two. Remove its comma, or put it in double quotes.',
  grid_per_piece:
    'Cell {{name}} says “{{text}}”, but a rate card takes the total for each quantity. Copy only the totals.',
  grid_label: 'Cell {{name}} should name the choice that its prices are for, in up to 60 letters.',
  grid_repeated: 'Cell {{name}} is a second price for the same choices and quantity. Keep one.',
  grid_line:
    'Line {{name}} should be a quantity and its total, such as “500 - ₹900”, but it has “{{text}}”. Correct it or remove it.',
  grid_uneven:
    'Line {{name}}, “{{text}}”, does not have one total for each quantity. Put a dash for each that you do not offer.',
  grid_too_many:
    'A rate card has up to 30 quantities, and 30 choices of an option. Cell {{name}} is one too many.',
}
