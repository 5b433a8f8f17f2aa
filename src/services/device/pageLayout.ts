export const A4_WIDTH_POINTS = 595;
export const A4_HEIGHT_POINTS = 842;

/** iOS takes the margin from the printer adapter; Android takes it from the HTML's `@page` rule. */
export const PAGE_MARGIN_POINTS = 40;
