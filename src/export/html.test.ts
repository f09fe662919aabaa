import fc from 'fast-check';

import { html } from './html';

const hostileText = fc.string({
  unit: fc.oneof(
    fc.constantFrom('<', '>', '&', '"', "'", '</p>', '<script>', '&amp;', '&#60;'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  ),
});

describe('html', () => {
  it('escapes text', () => {
    expect(html`<p>${'<b>&"'}</p>`.markup).toBe('<p>&#60;b&#62;&#38;&#34;</p>');
  });

  it('nests templates and arrays without escaping them twice', () => {
    expect(html`<p>${[html`<b>${'&'}</b>`, '<']}</p>`.markup).toBe('<p><b>&#38;</b>&#60;</p>');
  });

  it('prints zero, and nothing for false, null and undefined', () => {
    expect(html`${[0, false, null, undefined]}`.markup).toBe('0');
  });

  it('keeps line breaks and drops blank lines', () => {
    expect(html`${'one\n\n\ntwo'}`.markup).toBe('one<br>two');
  });

  it('turns any text into inert markup that decodes to that text', () => {
    const property = fc.property(hostileText, (text) => {
      const { markup } = html`${text}`;

      expect(markup).not.toMatch(/[<>"']|&(?!#\d+;)/);
      expect(markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
    });
    fc.assert(property, { seed: 270108, numRuns: 1000 });
  });
});
