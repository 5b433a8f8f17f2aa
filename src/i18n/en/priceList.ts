export const priceList = {
  title: 'Price list',
  search: 'Search the price list',
  all: 'All',
  new: 'New work',
  edit: 'Edit work',
  namePlaceholder: 'Drain pump replacement',
  anyCategory: 'Any appliance',
  saved: 'Price list updated',
  deleted: 'Deleted from the price list',
  empty: {
    title: 'No prices yet',
    message: 'List the work you do most, and add it to an order without typing.',
    add: 'Add work',
    import: 'Import from a spreadsheet',
  },
};
