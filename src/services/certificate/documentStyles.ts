import { lightColors as colors } from '../../theme/colors';
import { PAGE_MARGIN_POINTS } from '../device/pageLayout';
import { html } from './html';
import { LINE_HEIGHT, ROW_PADDING } from './pagination';

// The system fonts of iOS and Android have Cyrillic and the rouble sign, so no font is loaded.
export const DOCUMENT_STYLES = html`<style>
  @page {
    size: A4;
    margin: ${PAGE_MARGIN_POINTS}pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: ${colors.text};
    font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-size: 15px;
    line-height: ${LINE_HEIGHT}px;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  b,
  h1,
  th {
    font-weight: 600;
  }
  .muted {
    color: ${colors.textSecondary};
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .columns {
    display: flex;
    gap: 32px;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }

  header {
    margin-bottom: 20px;
    padding-bottom: 16px;
    border-bottom: 3px solid ${colors.primary};
  }
  .workspace {
    margin-bottom: 4px;
    font-size: 22px;
    font-weight: 600;
    line-height: 28px;
  }
  .columns > .title {
    flex: none;
    text-align: right;
  }
  h1 {
    margin-bottom: 4px;
    font-size: 18px;
    line-height: 28px;
  }
  section {
    margin-bottom: 16px;
  }

  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: ${ROW_PADDING}px 8px;
    border-bottom: 1px solid ${colors.border};
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${colors.field};
  }
  th.name {
    width: 100%;
  }
  td + .number,
  th + .number {
    padding-left: 20px;
  }
  tr,
  footer {
    break-inside: avoid;
  }
  .continuation {
    padding-bottom: 8px;
    break-before: page;
  }

  footer > * {
    margin-top: 16px;
  }
  .totals {
    width: 52%;
    margin-left: auto;
    padding-right: 8px;
  }
  .totals > div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 2px 0;
  }
  .total {
    font-size: 20px;
    font-weight: 600;
    line-height: 28px;
  }
  .warranty {
    padding: 12px 16px;
    border-radius: 8px;
    background: ${colors.primaryTint};
  }
  .signature {
    height: 84px;
    margin-bottom: 6px;
    border-bottom: 1px solid ${colors.text};
  }
  svg {
    display: block;
    width: 100%;
    height: 80px;
    overflow: visible;
  }
  path {
    fill: none;
    stroke: ${colors.ink};
    stroke-width: 2.5;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
</style>`;
