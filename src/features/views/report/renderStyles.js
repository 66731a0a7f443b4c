import {lightColors as colors} from '../../../theme/tokens';
import {html} from './html';

/**
 * The report's style element. Widths are relative, because WebKit and Chromium print
 * a CSS pixel at different sizes. Only Chromium prints the page numbers. The page margin
 * excludes iOS, which has it from expo-print, and whose newer WebKit reads `@page` too.
 */
export function renderStyles({margin}) {
  return html`<style>
    @supports not (-webkit-touch-callout: none) {
      @page {
        margin: ${margin}pt;
      }
    }
    @page {
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font:
          10px Roboto,
          sans-serif;
        color: ${colors.secondaryLabel};
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      font:
        12.5px/1.4 -apple-system,
        Roboto,
        sans-serif;
      color: ${colors.label};
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    header {
      padding-bottom: 14px;
      border-bottom: 3px solid ${colors.primary};
    }
    h1 {
      margin: 2px 0 4px;
      font-size: 28px;
      line-height: 1.2;
    }
    h2 {
      margin: 26px 0 6px;
      font-size: 17px;
    }
    h3 {
      font-size: 14.5px;
    }
    h2,
    h3,
    h4 {
      break-after: avoid;
    }
    h4,
    th,
    .overline {
      font-size: 10px;
      font-weight: 600;
      letter-spacing: 0.06em;
      text-align: left;
      text-transform: uppercase;
      color: ${colors.secondaryLabel};
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    th,
    td {
      padding: 6px 12px 6px 0;
      border-bottom: 1px solid ${colors.divider};
      vertical-align: top;
    }
    th:last-child,
    td:last-child {
      width: 23%;
      padding-right: 0;
      text-align: right;
    }
    tr,
    .row,
    .entry,
    .summary {
      break-inside: avoid;
    }
    section + section {
      margin-top: 22px;
    }
    .note {
      margin-top: 6px;
    }
    .number {
      margin-right: 6px;
      color: ${colors.link};
    }
    .columns {
      display: flex;
      align-items: flex-start;
      gap: 20px;
      margin-top: 8px;
    }
    figure {
      flex: none;
      max-width: 50%;
    }
    img {
      display: block;
      max-width: 100%;
      max-height: 320px;
      border: 1px solid ${colors.divider};
      border-radius: 8px;
    }
    .readings {
      flex: 1;
      min-width: 0;
    }
    .readings > * + h4,
    .summary + h4 {
      margin-top: 14px;
    }
    .row {
      display: flex;
      justify-content: space-between;
      gap: 12px;
      padding: 4px 0;
      border-bottom: 1px solid ${colors.divider};
    }
    .row strong {
      flex: none;
      max-width: 55%;
      text-align: right;
    }
    .verdict {
      margin: 4px 0;
      padding: 8px 12px;
      border-left: 3px solid;
      background: ${colors.background};
    }
    .verdict strong {
      font-size: 15px;
    }
    .entry {
      padding: 8px 0;
      border-bottom: 1px solid ${colors.divider};
    }
    .entry .entry {
      margin-top: 6px;
      padding: 2px 0 2px 12px;
      border-bottom: none;
      border-left: 2px solid ${colors.divider};
    }
    .text {
      white-space: pre-wrap;
    }
    .detail {
      font-size: 11px;
      color: ${colors.secondaryLabel};
    }
    strong {
      font-weight: 600;
    }
    .positive {
      color: ${colors.positive};
    }
    .warning {
      color: ${colors.warning};
    }
    .error {
      color: ${colors.error};
    }
  </style>`;
}
