const SENTENCE = `Level 2 east riser, tag ${'RISER2EAST'.repeat(5)}, behind the lift motor room. `;

/** The longest text that a field takes, with a word that is wider than a phone. */
export const LONG_TEXT = SENTENCE.repeat(5).slice(0, 500);
