/** Returns `items` without `item` if they contain it, and with it appended otherwise. */
export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
