export const priceList = {
  title: 'Price list',
  search: 'Search the price list',
  all: 'All',
  add: 'Add work',
  edit: 'Edit work',
  name: 'Name',
  namePlaceholder: 'Drain pump replacement',
  price: 'Price',
  category: 'Appliance',
  anyCategory: 'Any appliance',
  saved: 'Price list updated',
  deleted: 'Deleted from the price list',
  empty: {
    title: 'Your price list is empty',
    message: 'List the work you do most, and add it to an order without typing.',
    import: 'Import from a spreadsheet',
  },
};
