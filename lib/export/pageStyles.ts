/** Android takes the margin from `@page`. iOS ignores that rule, so pass this value as expo-print's `margins`. */
export const PAGE_MARGIN_POINTS = 36;

/**
 * The layout uses only blocks, inline blocks and tables, because WebKit does not paginate flex, grid or multi-column
 * containers reliably. Widths are relative and no page size is set, so it fits both A4 and Letter.
 */
export const PAGE_STYLES = `
@page {
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #52525B; }
}
:root { --text: #111113; --text-secondary: #52525B; --border: #C4C4CA; --divider: #E4E4E7; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 11pt/1.3 -apple-system, Roboto, "Helvetica Neue", "Noto Sans", Arial, sans-serif;
  color: var(--text);
  background: #FFFFFF;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1, h2, .points {
  font-family: "Avenir Next Condensed", sans-serif-condensed, "Roboto Condensed", "Noto Sans", sans-serif;
  font-weight: 800;
  line-height: 1.15;
}
/* Arabic and Chinese fonts have no italic, and a synthetic slant distorts them. */
h1, h2 { font-style: italic; font-synthesis: weight; text-transform: uppercase; }
h1 { font-size: 28pt; }
h1.long { font-size: 20pt; }
h2 { font-size: 15pt; }
.card h2.long { font-size: 11pt; }

.split { display: table; width: 100%; }
.split > * { display: table-cell; vertical-align: middle; }
header { margin-bottom: 14pt; padding-bottom: 10pt; border-bottom: 2pt solid var(--text); }
.summary { margin-top: 3pt; font-size: 10pt; color: var(--text-secondary); }
.brand { width: 84pt; text-align: right; font-size: 7pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
.brand svg { display: block; width: 34pt; height: 34pt; margin: 0 7pt 2pt auto; }

.card-row, .unbroken, thead, tr, .player { break-inside: avoid; page-break-inside: avoid; }
.card { margin-bottom: 12pt; }
.card-row .card { display: inline-block; vertical-align: top; }
.card-row .card + .card { margin-left: 2.3%; }
.columns-2 .card { width: 48.8%; }
.columns-3 .card { width: 31.75%; }
.columns-2 h2 { font-size: 19pt; }
.columns-2 .player { padding: 4pt 0; font-size: 12pt; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
thead { break-after: avoid; page-break-after: avoid; }
th {
  padding: 7pt 10pt 6pt;
  border: 0.75pt solid rgba(0, 0, 0, 0.22);
  border-radius: 8pt 8pt 0 0;
  background: var(--team-colour, var(--divider));
  font-weight: 400;
  text-align: left;
}
.empty th { border-radius: 8pt; }
.count { font-size: 9pt; font-weight: 600; }
.count, .points { vertical-align: baseline; }
.points { font-size: 11pt; text-align: right; white-space: nowrap; }

td { padding: 0 10pt; border-bottom: 0.75pt solid var(--divider); vertical-align: top; }
td:first-child { border-left: 0.75pt solid var(--border); }
td:last-child { border-right: 0.75pt solid var(--border); }
tr:last-child td { border-bottom-color: var(--border); }
tr:last-child td:first-child { border-bottom-left-radius: 8pt; }
tr:last-child td:last-child { border-bottom-right-radius: 8pt; }
.player { padding: 3.5pt 0; }
.inactive { color: var(--text-secondary); }
.player small { display: block; font-size: 8pt; color: var(--text-secondary); }
`;
