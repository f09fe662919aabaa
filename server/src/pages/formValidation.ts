import { z } from 'zod';
import { DECISIONS, type AcknowledgementInput } from '../domain/handover.js';
import { MAX_COMMENT_LENGTH, MAX_NAME_LENGTH } from '../domain/limits.js';
import { createTextSchema } from '../domain/text.js';

export type FieldName = keyof AcknowledgementInput;
export type FormValues = Record<FieldName, string>;

export interface FormState {
  values: FormValues;
  errors: Partial<Record<FieldName, string[]>>;
}

function createFieldSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength, `Use ${maxLength} characters or fewer.`);
}

const rawFieldSchema = z.string().catch('');

/** Keeps the text as typed, so that a refused form can be shown again. A missing field is empty. */
export const formValuesSchema = z.object({
  decision: rawFieldSchema,
  name: rawFieldSchema,
  company: rawFieldSchema,
  comment: rawFieldSchema,
});

export const acknowledgementInputSchema = z
  .object({
    decision: z.enum(DECISIONS, 'Choose Received or Changes requested.'),
    name: createFieldSchema(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
    company: createFieldSchema(MAX_NAME_LENGTH),
    comment: createFieldSchema(MAX_COMMENT_LENGTH),
  })
  .refine(({ decision, comment }) => decision !== 'changesRequested' || comment !== '', {
    path: ['comment'],
    error: 'Say what needs to change.',
  });
