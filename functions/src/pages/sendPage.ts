import { createHash } from 'node:crypto';
import type { Response } from 'express';
import { Html, html } from './html';
import { STYLESHEET } from './stylesheet';

const PRODUCT_NAME = 'Porchline';
const STYLE_ELEMENT = new Html(`<style>${STYLESHEET}</style>`);
const STYLE_HASH = createHash('sha256').update(STYLESHEET).digest('base64');

const SYMBOL_PATHS = { success: 'M4 13l5 5L20 7', warning: 'M12 4v10m0 6v.01' };

export interface Page {
  /** Null when the request names no organisation. */
  companyName: string | null;
  title: string;
  message?: string;
  /** Drawn above the title. */
  symbol?: keyof typeof SYMBOL_PATHS;
  /** Links must be absolute, because the Function is served under a path prefix. */
  content?: Html;
  /** Defaults to 200. */
  status?: number;
  /** Origins other than the page's own from which images and videos load. */
  mediaOrigins?: string[];
}

/** Responds with a page for a company's customers. Its security policy allows no script. */
export function sendPage(response: Response, page: Page): void {
  const mediaSources = ["'self'", ...(page.mediaOrigins ?? [])].join(' ');
  response
    .status(page.status ?? 200)
    .set({
      'Content-Security-Policy': [
        "default-src 'none'",
        `style-src 'sha256-${STYLE_HASH}'`,
        `img-src ${mediaSources}`,
        `media-src ${mediaSources}`,
        "form-action 'self'",
        "base-uri 'none'",
      ].join('; '),
      'Cache-Control': 'private, no-cache',
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
    })
    .type('html')
    .send(renderPage(page).markup);
}

function renderPage({ companyName, title, message, symbol, content }: Page): Html {
  const brandName = companyName ?? PRODUCT_NAME;
  const [initial] = brandName.toUpperCase();
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${brandName}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header><span class="monogram" aria-hidden="true">${initial}</span>${brandName}</header>
        <main>
          ${symbol && renderSymbol(symbol)}
          <hgroup>
            <h1>${title}</h1>
            ${message && html`<p>${message}</p>`}
          </hgroup>
          ${content}
        </main>
        <footer>Powered by ${PRODUCT_NAME}</footer>
      </body>
    </html>`;
}

function renderSymbol(symbol: keyof typeof SYMBOL_PATHS): Html {
  return html`<svg class="symbol ${symbol}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${SYMBOL_PATHS[symbol]}" />
  </svg>`;
}
