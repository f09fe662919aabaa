import { html } from 'hono/html';
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { LOGO_PATH, STYLESHEET_PATH } from '../assets.js';

interface LayoutProps {
  title: string;
  heading?: Child;
  children: Child;
}

/** A template, since JSX cannot express the doctype. It escapes its values as JSX does. */
export function Layout({ title, heading, children }: LayoutProps): JSX.Element {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title} · Megohm</title>
        <link rel="icon" href="${LOGO_PATH}" />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
      </head>
      <body>
        <header>
          <p class="brand"><img src="${LOGO_PATH}" alt="" />Megohm</p>
          ${heading}
        </header>
        ${children}
        <footer>Megohm · Electrical test sheets and QA handover</footer>
      </body>
    </html>`;
}
