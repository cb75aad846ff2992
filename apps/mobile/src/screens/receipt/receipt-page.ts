import type { MoneyLine } from '@/components/order/money-lines';
import { colors } from '@/styles/tokens';
import type { Receipt } from './receipt';

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const STYLE = `
  @page { margin: 18mm }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 14px/1.45 Inter, system-ui, sans-serif; color: ${colors.ink} }
  header { color: ${colors.brandText}; font-weight: 700; font-size: 18px }
  h1 { margin: 0; font-size: 24px }
  h2 { margin: 2em 0 0.4em; font-size: 14px; color: ${colors.muted} }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 0.5em 0; border-top: 1px solid ${colors.line}; vertical-align: top; overflow-wrap: anywhere }
  th { text-align: left; font-weight: inherit }
  td { text-align: right }
  small { display: block; font-weight: 400; color: ${colors.muted} }
  .total { font-weight: 700; font-size: 16px }`;

function row({ label, value, note, total }: MoneyLine): string {
  const heading = escaped(label) + (note ? `<small>${escaped(note)}</small>` : '');
  return `<tr${total ? ' class="total"' : ''}><th scope="row">${heading}</th><td>${escaped(value)}</td></tr>`;
}

/** The receipt as a page that stands alone. */
export function receiptPage({ title, warning, parts }: Receipt): string {
  const tables = parts.map(
    (part) => `<h2>${escaped(part.title)}</h2><table>${part.lines.map(row).join('')}</table>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(title)}</title>
<style>${STYLE}</style>
</head>
<body>
<header>BrickBid</header>
<main>
<h1>${escaped(title)}</h1>
${warning ? `<p>${escaped(warning)}</p>` : ''}
${tables.join('\n')}
</main>
</body>
</html>`;
}
