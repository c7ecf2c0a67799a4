import { CODE_LIFETIME_MINUTES } from '@volunteer/core/accounts/codes';
import { getDirection, type Locale } from '@volunteer/core/locales';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import escapeHtml from 'escape-html';
import type { Message } from '../delivery/notifier';

// E-mail clients ignore style sheets, so every style is inline.
const STYLES = {
  page: 'margin:0;padding:16px;background:#FAF5EC',
  card: 'max-width:520px;margin:auto;padding:24px;border-radius:20px;background:#FFFFFF;color:#2A2019;font:17px/1.6 Arial,sans-serif',
  heading: 'margin:0;font-size:24px;line-height:1.4',
  code: 'font-size:34px;letter-spacing:6px;color:#1B5E43',
  button:
    'display:inline-block;padding:12px 24px;border-radius:12px;background:#1B5E43;color:#FFFFFF;font-weight:bold;text-decoration:none',
  link: 'color:#574A3F',
};

/** One paragraph, in both parts of an e-mail. */
interface Block {
  text: string;
  html: string;
}

function createTextBlock(text: string): Block {
  return { text, html: escapeHtml(text) };
}

function createLinkBlock(label: string, url: string, style: string): Block {
  return {
    text: `${label}:\n${url}`,
    html: `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a>`,
  };
}

function renderEmail(locale: Locale, subject: string, blocks: Block[]) {
  // Webmail discards the `html` element, so the card repeats its attributes.
  const languageAttributes = `lang="${locale}" dir="${getDirection(locale)}"`;
  const html = `<!doctype html>
<html ${languageAttributes}>
<head><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="${STYLES.page}"><div ${languageAttributes} style="${STYLES.card}">
<h1 style="${STYLES.heading}">${escapeHtml(subject)}</h1>
${blocks.map((block) => `<p>${block.html}</p>`).join('\n')}
</div></body>
</html>`;
  return { subject, html, text: blocks.map((block) => block.text).join('\n\n') };
}

export function renderCodeEmail(code: string, locale: Locale) {
  const t = getTranslator(locale);
  return renderEmail(locale, t('notifications.code.subject'), [
    { text: code, html: `<strong dir="ltr" style="${STYLES.code}">${escapeHtml(code)}</strong>` },
    createTextBlock(t('notifications.code.instruction', { minutes: CODE_LIFETIME_MINUTES })),
    createTextBlock(t('notifications.code.warning')),
  ]);
}

export function renderNoticeEmail({ locale, title, body, data, unsubscribe }: Message, publicUrl: string) {
  const t = getTranslator(locale);
  const blocks = [
    createTextBlock(body),
    createLinkBlock(t('notifications.email.open'), new URL(data.path, publicUrl).href, STYLES.button),
  ];
  if (unsubscribe) {
    blocks.push(createLinkBlock(t('notifications.email.unsubscribe'), unsubscribe.pageUrl, STYLES.link));
  }
  return renderEmail(locale, title, blocks);
}
