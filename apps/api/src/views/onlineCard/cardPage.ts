import {
  CONTACT_FIELD_KEYS,
  FIELD_LABELS,
  getFieldUrl,
  type CardFields,
  type Language,
  type OnlineCard,
} from '@deckle/shared';
import { truncateText } from '../../lib/truncateText';
import { html, type Html } from '../html';
import { renderDocument } from './document';
import { MESSAGES } from './messages';

const MAX_PREVIEW_LENGTH = 100;

export interface CardPage {
  fields: CardFields;
  pageUrl: string;
  vCardUrl: string;
  photo?: OnlineCard['photo'];
  /** The app's screen that saves the card to a card book. */
  saveUrl?: string;
}

export interface PageVisitor {
  language: Language;
  isMember: boolean;
}

function renderPreviewTags({ fields, pageUrl, photo }: CardPage, title: string, language: Language): Html {
  const summary = [fields.title, fields.fullName && fields.company].filter(Boolean).join(' · ');
  const description = truncateText(summary || MESSAGES.description[language], MAX_PREVIEW_LENGTH);
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="profile" />
    <meta property="og:site_name" content="Deckle" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${pageUrl}" />
    ${photo && html`<meta property="og:image" content="${photo.url}" />`}
    <meta name="twitter:card" content="${photo?.kind === 'card' ? 'summary_large_image' : 'summary'}" />`;
}

/** Links within the site are relative, so that they work under each of the server's host names. */
function getUrlPath(url: string): string {
  return new URL(url).pathname;
}

function renderFace({ fields, photo }: CardPage, language: Language): Html {
  const { fullName, company, department, title, nameReading, companyReading } = fields;
  const portrait =
    photo?.kind === 'portrait' &&
    html`<img
      class="portrait"
      src="${getUrlPath(photo.url)}"
      alt="${MESSAGES.portrait[language]}"
      width="80"
      height="80"
    />`;
  return html`<header class="face">
    <div class="top">
      <div>
        ${[
          companyReading && html`<small>${companyReading}</small>`,
          fullName && company && html`<p class="company">${company}</p>`,
          department && html`<small>${department}</small>`,
        ]}
      </div>
      ${portrait}
    </div>
    <div class="person">
      ${nameReading && html`<small>${nameReading}</small>`}
      <h1>${fullName ?? company}</h1>
      ${title && html`<p>${title}</p>`}
    </div>
  </header>`;
}

function renderContactList(fields: CardFields, language: Language): Html | false {
  const rows = CONTACT_FIELD_KEYS.flatMap((fieldKey) => {
    const value = fields[fieldKey];
    if (!value) return [];
    const url = getFieldUrl(fieldKey, value);
    const content = url ? html`<a href="${url}" rel="nofollow noreferrer">${value}</a>` : value;
    return html`<div>
      <dt>${FIELD_LABELS[language][fieldKey]}</dt>
      <dd>${content}</dd>
    </div>`;
  });
  return rows.length > 0 && html`<dl>${rows}</dl>`;
}

/** The URLs of `page` are absolute. */
export function renderCardPage(page: CardPage, { language, isMember }: PageVisitor): string {
  const { fields, photo, vCardUrl, saveUrl } = page;
  const title = truncateText(fields.fullName ?? fields.company ?? MESSAGES.description[language], MAX_PREVIEW_LENGTH);
  const savePath = saveUrl && getUrlPath(saveUrl);
  const main = html`<main>
    ${renderFace(page, language)}
    <div class="actions">
      <a class="button" href="${getUrlPath(vCardUrl)}">${MESSAGES.saveContact[language]}</a>
      ${isMember && savePath && html`<a class="button secondary" href="${savePath}">${MESSAGES.saveToBook[language]}</a>`}
    </div>
    ${renderContactList(fields, language)}
    ${photo?.kind === 'card' && html`<img class="scan" src="${getUrlPath(photo.url)}" alt="${MESSAGES.scan[language]}" />`}
  </main>`;
  const footerLink =
    savePath && !isMember ? html`<a href="${savePath}">${MESSAGES.openInApp[language]}</a>` : undefined;
  return renderDocument({ language, title, head: renderPreviewTags(page, title, language), main, footerLink });
}
