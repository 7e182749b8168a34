import { hash } from 'node:crypto';
import { escapeUTF8 as escapeHtml } from 'entities';
import type { FastifyReply } from 'fastify';
import { PAGE_STYLES } from './page-styles.ts';

export type Page = { title: string; bodyHtml: string };

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', PAGE_STYLES, 'base64')}'`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': CONTENT_SECURITY_POLICY, 'referrer-policy': 'no-referrer' })
    .send(renderDocument(page));
}

export function renderEmailLink(email: string): string {
  const url = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  return `<a href="${escapeHtml(url)}">${escapeHtml(email)}</a>`;
}

/** Links between the pages are relative, so they also work behind a proxy that adds a path prefix. */
function renderDocument({ title, bodyHtml }: Page): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Streetglow</title>
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header>Street<span>glow</span></header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${bodyHtml}
    </main>
    <footer>
      <nav><a href="privacy">Privacy</a> <a href="terms">Terms</a> <a href="delete-account">Delete account</a></nav>
      <p>Street data © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a>, under the Open Database License.</p>
      <p>City names from <a href="https://www.geonames.org">GeoNames</a>, under <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>.</p>
    </footer>
  </body>
</html>`;
}
