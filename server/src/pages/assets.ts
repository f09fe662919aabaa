import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Hono } from 'hono';
import { COLOR_STYLESHEET, LOGO_COLORS } from '../theme/colors.js';

const FONT_MODULE = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
const STYLESHEET_FILES = ['base.css', 'handover.css', 'form.css'];

export const assetRouter = new Hono();

/** Serves `content` at a path that holds its hash, so it can be cached indefinitely. */
function registerAsset(
  fileName: string,
  contentType: string,
  content: string | Uint8Array<ArrayBuffer>,
): string {
  const path = `/assets/${hash('sha256', content).slice(0, 12)}-${fileName}`;
  assetRouter.get(path, (context) =>
    context.body(content, 200, {
      'Content-Type': contentType,
      'Cache-Control': 'public, max-age=31536000, immutable',
    }),
  );
  return path;
}

const FONT_PATH = registerAsset(
  'inter.woff2',
  'font/woff2',
  readFileSync(createRequire(import.meta.url).resolve(FONT_MODULE)),
);

export const STYLESHEET_PATH = registerAsset(
  'page.css',
  'text/css; charset=utf-8',
  [
    `@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${FONT_PATH}); }`,
    COLOR_STYLESHEET,
    ...STYLESHEET_FILES.map((name) =>
      readFileSync(new URL(`../../styles/${name}`, import.meta.url), 'utf8'),
    ),
  ].join('\n'),
);

export const LOGO_PATH = registerAsset(
  'logo.svg',
  'image/svg+xml',
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <rect width="1024" height="1024" rx="230" fill="${LOGO_COLORS.background}"/>
    <g fill="none" stroke="${LOGO_COLORS.foreground}" stroke-linecap="round" stroke-linejoin="round">
      <path stroke-width="76" d="M240 786H404V706A254 254 0 1 1 620 706V786H784"/>
      <path stroke-width="64" d="M410 486L484 560L616 416"/>
    </g>
  </svg>`,
);
