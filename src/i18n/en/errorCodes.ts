import { dishwasherFaults } from './faults/dishwasher';
import { electronicsFaults } from './faults/electronics';
import { fridgeFaults } from './faults/fridge';
import { ovenFaults } from './faults/oven';
import { statusFaults } from './faults/status';
import { washerFaults } from './faults/washer';
import { waterFaults } from './faults/water';

export const errorCodes = {
  title: 'Error code {{code}}',
  firstChecks: 'Check first',
  similarCode: 'Similar code: {{code}}',
  ambiguous: 'This code has more than one meaning. Check each of them.',
  diagnose: 'Diagnose with the assistant',
  unknown: {
    title: 'This code is not in the table',
    message:
      'The offline table has no {{code}} for this {{brand}} appliance. Check the code, or ask the assistant.',
    suggestion:
      'Check that the display shows {{code}}. A code with another letter may be a different fault.',
  },
  brandRequired: {
    title: 'Which brand is it?',
    message:
      'A code means different things on different appliances. Add the category and the brand to look it up.',
  },
  source: {
    manufacturer:
      'From {{brand}}’s own list for {{market}} models. Codes vary by series: confirm in the service manual.',
    repair_site:
      'From an unofficial list for {{market}} {{brand}} models. Codes vary by series: confirm in the service manual.',
  },
  market: { UK: 'UK', US: 'US', UK_US: 'UK and US' },
  credit: 'Data: ApplianceDB, ODbL',
  history: {
    title: 'What fixed it before',
    repairCount_one: '{{count}} similar repair',
    repairCount_other: '{{count}} similar repairs',
    sameCodeCount_one: '{{count}} time for this code',
    sameCodeCount_other: '{{count}} times for this code',
    sameModelCount_one: '{{count}} time on this model',
    sameModelCount_other: '{{count}} times on this model',
    inStock: '{{quantity}} in stock',
    outOfStock: 'Out of stock',
    notStocked: 'Not from stock',
    showOrders: 'Show latest orders',
    hideOrders: 'Hide orders',
    failed: 'Could not load similar repairs.',
  },
  faults: {
    ...waterFaults,
    ...washerFaults,
    ...dishwasherFaults,
    ...fridgeFaults,
    ...ovenFaults,
    ...electronicsFaults,
    ...statusFaults,
  },
};
