import { Hono } from 'hono';
import { validator } from 'hono/validator';
import { z } from 'zod';
import type { AcknowledgementInput } from '../domain/handover.js';
import { MAX_FORM_BYTES } from '../domain/limits.js';
import { limitBodySize } from '../http/bodyLimit.js';
import type { AppEnv } from '../services.js';
import { acknowledgementInputSchema, formValuesSchema } from './formValidation.js';
import { HandoverPage } from './HandoverPage.js';
import { getLinkPath, resolveLink } from './link.js';
import { createPdfResponse } from './pdfDownload.js';

function isSameInput(left: AcknowledgementInput, right: AcknowledgementInput): boolean {
  return formValuesSchema.keyof().options.every((field) => left[field] === right[field]);
}

export const pageRouter = new Hono<AppEnv>();

pageRouter.get('/h/:token', async (context) => {
  const token = context.req.param('token');
  const handover = await resolveLink(context.get('services'), token);
  return context.html(<HandoverPage handover={handover} linkPath={getLinkPath(token)} />);
});

pageRouter.get('/h/:token/pdf', async (context) => {
  const services = context.get('services');
  return createPdfResponse(services, await resolveLink(services, context.req.param('token')));
});

pageRouter.post(
  '/h/:token',
  limitBodySize(MAX_FORM_BYTES),
  validator('form', (fields) => formValuesSchema.parse(fields)),
  async (context) => {
    const services = context.get('services');
    const token = context.req.param('token');
    const linkPath = getLinkPath(token);
    const values = context.req.valid('form');
    context.set('submittedForm', values);

    const { data: input, error } = acknowledgementInputSchema.safeParse(values);
    if (input) {
      const { id } = await resolveLink(services, token);
      await services.handovers.recordAcknowledgement(id, input);
    }

    // The stored acknowledgement decides the response, so both requests of a double tap succeed.
    const handover = await resolveLink(services, token);
    const { acknowledgement } = handover;
    if (input && acknowledgement && isSameInput(input, acknowledgement)) {
      return context.redirect(`${linkPath}#acknowledgement`, 303);
    }
    if (error && !acknowledgement) {
      const form = { values, errors: z.flattenError(error).fieldErrors };
      return context.html(
        <HandoverPage handover={handover} linkPath={linkPath} form={form} />,
        422,
      );
    }
    return context.html(
      <HandoverPage handover={handover} linkPath={linkPath} unsavedForm={values} />,
      409,
    );
  },
);
