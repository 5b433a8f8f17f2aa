export interface PartStock {
  stockMilli: number;
  minStockMilli: number;
}

export type StockLevel = 'negative' | 'low' | 'sufficient';

export function getStockLevel({ stockMilli, minStockMilli }: PartStock): StockLevel {
  if (stockMilli < 0) return 'negative';
  return stockMilli <= minStockMilli ? 'low' : 'sufficient';
}
