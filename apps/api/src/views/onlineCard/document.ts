import { LIGHT_COLORS, profileErrors, type Language } from '@deckle/shared';
import { hashSha256 } from '../../lib/tokens';
import { html, type Html } from '../html';
import { MESSAGES } from './messages';
import { STYLESHEET } from './stylesheet';

/** The page may load its own photo and nothing else. */
export const CARD_PAGE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hashSha256(STYLESHEET).toString('base64')}'`,
  "img-src 'self' data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const STYLE_ELEMENT: Html = { markup: `<style>${STYLESHEET}</style>` };
const ICON_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16"><rect y="3" width="16" height="10" rx="2" fill="${LIGHT_COLORS.primary}"/><circle cx="4" cy="7" r="2" fill="${LIGHT_COLORS.accent}"/></svg>`,
)}`;

interface PageContent {
  language: Language;
  title: string;
  head?: Html;
  main: Html;
  footerLink?: Html;
}

export function renderDocument({ language, title, head, main, footerLink }: PageContent): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        <link rel="icon" href="${ICON_URL}" />
        ${[head, STYLE_ELEMENT]}
      </head>
      <body>
        ${main}
        <footer>
          ${footerLink}
          <p>${MESSAGES.footer[language]}</p>
        </footer>
      </body>
    </html>`.markup;
}

/** The result depends on `language` alone, so it does not tell why a card is unavailable. */
export function renderUnavailablePage(language: Language): string {
  const title = profileErrors.online_card_unavailable[language];
  const main = html`<main class="notice">
    <h1>${title}</h1>
    <p>${MESSAGES.unavailableHint[language]}</p>
  </main>`;
  return renderDocument({ language, title, main });
}
