import { account } from './account';
import { assistant } from './assistant';
import { certificate } from './certificate';
import { clients } from './clients';
import { common } from './common';
import { dataTransfer } from './dataTransfer';
import { errorCodes } from './errorCodes';
import { errors } from './errors';
import { finances } from './finances';
import { finishOrder } from './finishOrder';
import { help } from './help';
import { labels } from './labels';
import { lineItems } from './lineItems';
import { messages } from './messages';
import { orderCard } from './orderCard';
import { orderEditor } from './orderEditor';
import { orderList } from './orderList';
import { parts } from './parts';
import { payments } from './payments';
import { photos } from './photos';
import { priceList } from './priceList';
import { reminders } from './reminders';
import { rules } from './rules';
import { settings } from './settings';
import { sync } from './sync';
import { today } from './today';
import { validation } from './validation';
import { visit } from './visit';

export const en = {
  account,
  assistant,
  certificate,
  clients,
  common,
  dataTransfer,
  errorCodes,
  errors,
  finances,
  finishOrder,
  help,
  labels,
  lineItems,
  messages,
  orderCard,
  orderEditor,
  orderList,
  parts,
  payments,
  photos,
  priceList,
  reminders,
  rules,
  settings,
  sync,
  today,
  validation,
  visit,
};
