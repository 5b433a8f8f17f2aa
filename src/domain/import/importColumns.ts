import type { ImportKind } from './importedRecords';

export type ImportField =
  | 'name'
  | 'sku'
  | 'category'
  | 'stock'
  | 'minStock'
  | 'purchasePrice'
  | 'salePrice'
  | 'clientName'
  | 'middleName'
  | 'lastName'
  | 'company'
  | 'phone'
  | 'altPhone'
  | 'address'
  | 'notes'
  | 'price';

export interface ImportColumn {
  field: ImportField;
  /** Header texts separated by commas, best match first. See `normalizeHeader` for what is ignored. */
  headers: string;
}

/** A column of the file goes to the first field that recognises its header. */
export const IMPORT_COLUMNS: Record<ImportKind, ImportColumn[]> = {
  parts: [
    {
      field: 'name',
      headers: `name, part name, product name, item name, наименование, название,
        наименование товара, название товара, наименование запчасти, название запчасти,
        номенклатура, запчасть, деталь, товар, part, product, title, item, description, описание`,
    },
    {
      field: 'sku',
      headers: `sku, артикул, арт, part number, part no, part #, p/n, article, item code,
        product code, item number, каталожный номер, код товара, код, code`,
    },
    {
      field: 'stock',
      headers: `stock, in stock, stock quantity, stock qty, on hand, quantity on hand, qty on hand,
        остаток, остатки, остаток на складе, конечный остаток, на складе, в наличии, quantity, qty,
        количество, кол-во, кол, наличие`,
    },
    {
      field: 'purchasePrice',
      headers: `purchase price, purchase cost, cost price, unit cost, buy price, cost,
        закупочная цена, цена закупки, цена закупка, закуп цена, закупочная, закупка, закуп,
        цена покупки, входная цена, себестоимость`,
    },
    {
      field: 'salePrice',
      headers: `sale price, sales price, selling price, sell price, retail price, retail,
        цена продажи, цена продажа, продажная цена, розничная цена, цена розница, розничная,
        розница, продажа, цена для клиента, unit price, price, цена, цена за ед, ремонтная`,
    },
    {
      field: 'minStock',
      headers: `minimum stock, min stock, minimum quantity, min qty, minimum, min, reorder point,
        reorder level, минимальный остаток, мин остаток, неснижаемый остаток, минимум`,
    },
    { field: 'category', headers: 'category, group, категория, группа, группа товаров, раздел' },
  ],
  clients: [
    {
      field: 'clientName',
      headers: `name, full name, client name, customer name, contact name, display name, client,
        customer, фио, ф.и.о., фио клиента, фамилия имя отчество, имя клиента, клиент, заказчик,
        first name, given name, имя, contact, контактное лицо, контакт`,
    },
    {
      field: 'phone',
      headers: `phone, phone number, phone 1 value, phone 1, main phone, primary phone, mobile,
        mobile phone, mobile number, cell, cell phone, telephone, tel, телефон, телефоны,
        номер телефона, телефон 1, телефон клиента, основной телефон, контактный телефон,
        мобильный телефон, моб телефон, моб тел, мобильный, сотовый, тел`,
    },
    {
      field: 'altPhone',
      headers: `second phone, phone 2 value, phone 2, alt phone, alternate phone, other phone,
        home phone, work phone, mobile, mobile phone, phone, второй телефон, телефон 2, доп телефон,
        дополнительный телефон, домашний телефон, рабочий телефон, мобильный телефон, мобильный,
        телефон`,
    },
    {
      field: 'address',
      headers: `address, address 1 formatted, full address, service address, home address,
        street address, address 1, адрес, адрес клиента, фактический адрес`,
    },
    {
      field: 'notes',
      headers: `notes, note, comments, comment, заметки, заметка, примечание, примечания,
        комментарий, комментарии`,
    },
    { field: 'lastName', headers: 'last name, family name, surname, фамилия' },
    { field: 'middleName', headers: 'middle name, additional name, отчество' },
    {
      field: 'company',
      headers: `company, company name, organization, organization name, organization 1 name,
        компания, организация, контрагент`,
    },
  ],
  priceList: [
    {
      field: 'name',
      headers: `work, service, service name, name, работа, работы, услуга, услуги, вид работ,
        наименование работ, наименование работы, наименование услуги, название работы,
        название услуги, наименование, название, description, описание`,
    },
    {
      field: 'price',
      headers: `price, rate, unit price, цена, стоимость, стоимость работ, стоимость работы,
        розничная цена, розничная`,
    },
    {
      field: 'category',
      headers: `appliance, appliance category, category, техника, вид техники, тип техники,
        категория, группа`,
    },
  ],
};
