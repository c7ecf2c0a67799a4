import { getDirection, type Locale } from '@volunteer/core/locales';
import type { Table } from '@volunteer/core/reports/table';
import { formatNumber } from '@volunteer/core/text/format-number';
import escapeHtml from 'escape-html';

interface Figure {
  label: string;
  value: number;
}

export interface PrintSection {
  heading?: string;
  chart?: Figure[];
  table: Table;
}

/** Every string is plain text. */
export interface PrintDocument {
  title: string;
  subtitle: string;
  /** Large figures between the subtitle and the sections. */
  figures?: Figure[];
  sections: PrintSection[];
  footnote: string;
}

// Bars are borders, because browsers leave backgrounds out of a printout by default.
const STYLES = `
  @page { margin: 16mm; @bottom-center { content: counter(page); font: 9pt system-ui, sans-serif; } }
  body { margin: 0; font: 10.5pt/1.45 system-ui, sans-serif; color: #2a2019; }
  h1 { margin: 0 0 4pt; font-size: 20pt; color: #1b5e43; }
  h2 { margin: 18pt 0 0; font-size: 13pt; break-after: avoid; }
  p { margin: 0; font-size: 12pt; }
  footer { margin-top: 14pt; font-size: 9pt; color: #574a3f; }
  table { width: 100%; margin-top: 10pt; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 6pt; border: 0.5pt solid #857565; text-align: start; overflow-wrap: break-word; }
  td { height: 15pt; }
  th { min-width: 32pt; border-bottom-width: 1.5pt; vertical-align: bottom; }
  .chart td { padding: 1.5pt 0; padding-inline-end: 8pt; border: 0; white-space: nowrap; }
  .chart td:last-child { width: 60%; }
  .bar { border-top: 9pt solid #1b5e43; }
  .chart, .chart + table { break-inside: avoid; }
  .chart + table :is(th, td) { height: auto; padding: 3pt; border-width: 0 0 0.5pt; text-align: end; }
  .chart + table th { font-size: 9pt; }
  .chart + table tr > :first-child { width: 26%; padding-inline-start: 0; text-align: start; }
  ul { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8pt; margin: 12pt 0 0; padding: 10pt 14pt; }
  ul { list-style: none; border: 1.5pt solid #1b5e43; border-radius: 10pt; }
  strong { display: block; font-size: 20pt; line-height: 1.2; color: #1b5e43; }
`;

/** `bdi` lets a name or a time keep its own direction in a document of the other. */
function renderText(tag: string, text: string): string {
  return `<${tag}><bdi>${escapeHtml(text)}</bdi></${tag}>`;
}

function renderCells(cells: (string | number)[], locale: Locale): string {
  return cells
    .map((cell) => renderText('td', typeof cell === 'number' ? formatNumber(cell, locale) : cell))
    .join('');
}

function renderTable({ headers, rows }: Table, locale: Locale): string {
  const head = headers.map((header) => renderText('th', header)).join('');
  const body = rows.map((cells) => `<tr>${renderCells(cells, locale)}</tr>`).join('');
  return `<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function renderChart(bars: Figure[], locale: Locale): string {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const rows = bars.map(({ label, value }) => {
    const bar = `<div class="bar" style="width: ${(100 * value) / maxValue}%"></div>`;
    return `<tr>${renderCells([label, value], locale)}<td>${bar}</td></tr>`;
  });
  return `<table class="chart">${rows.join('')}</table>`;
}

function renderFigures(figures: Figure[], locale: Locale): string {
  const items = figures.map(
    ({ label, value }) =>
      `<li>${renderText('strong', formatNumber(value, locale))} ${escapeHtml(label)}</li>`,
  );
  return `<ul>${items.join('')}</ul>`;
}

function renderSection({ heading, chart, table }: PrintSection, locale: Locale): string {
  return [
    heading ? renderText('h2', heading) : '',
    chart ? renderChart(chart, locale) : '',
    renderTable(table, locale),
  ].join('');
}

export function renderPrintDocument(
  { title, subtitle, figures, sections, footnote }: PrintDocument,
  communityName: string,
  locale: Locale,
): string {
  return `<!doctype html>
    <html lang="${locale}" dir="${getDirection(locale)}">
      <head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLES}</style></head>
      <body>
        ${renderText('header', communityName)}
        ${renderText('h1', title)}
        ${renderText('p', subtitle)}
${figures ? renderFigures(figures, locale) : ''}
        ${sections.map((section) => renderSection(section, locale)).join('')}
        ${renderText('footer', footnote)}
      </body>
    </html>`;
}
