import type { Language } from '../rules/model';

export interface Markup {
  readonly markup: string;
}

type Content = Markup | string | number | null | false | readonly Content[];

export interface PrintPage {
  html: string;
  orientation: 'portrait' | 'landscape';
}

export const PAGE_MARGIN_PT = 28;

function written(content: Content): string {
  if (content === null || content === false) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(written).join('');
}

/** A template whose values are text, unless they are markup that it made itself. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  markup: parts.reduce((text, part, at) => text + written(values[at - 1]) + part),
});

// The device's own fonts: the page is drawn outside the app, and must fetch nothing.
const BASE_STYLE = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { color: #000; background: #fff; -webkit-text-size-adjust: none; }
  body { font: 9pt/1.3 "Helvetica Neue", Roboto, Arial, "Hiragino Sans", "Noto Sans CJK JP", Meiryo, sans-serif;
    overflow-wrap: anywhere; padding: 0 1pt; }
  table { width: 100%; border-collapse: collapse; }
`;

/** A whole A4 document, black on white. */
export function printPage(page: {
  language: Language;
  title: string;
  orientation: PrintPage['orientation'];
  style: string;
  body: Markup;
}): PrintPage {
  const { language, title, orientation, style, body } = page;
  const paper = `@page { size: A4 ${orientation}; margin: ${PAGE_MARGIN_PT}pt; }`;
  const { markup } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${{ markup: `<style>${paper}${BASE_STYLE}${style}</style>` }}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: markup, orientation };
}
