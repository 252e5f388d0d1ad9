/** What is wrong with a price list, or with a job asked of one. */
export const priceProblems = {
  multiplier: 'Enter a multiplier above 0 and up to 10, with at most four decimals.',
  free_piece: 'With its cheapest choices and discounts, a piece must still cost at least 1 paisa.',
  options: 'Pick one of this listing’s choices in each group.',
  min_qty: 'This shop prints at least {{limit, count}}.',
  line_too_dear: 'One item can cost up to {{limit, rupees}}. Order fewer.',
}
