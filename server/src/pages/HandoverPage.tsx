import { html } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Handover } from '../domain/handover.js';
import { AcknowledgementForm } from './components/AcknowledgementForm.js';
import { AcknowledgementReceipt } from './components/AcknowledgementReceipt.js';
import { Layout } from './components/Layout.js';
import { PdfCard } from './components/PdfCard.js';
import { SheetList } from './components/SheetList.js';
import { UnsavedFormNotice } from './components/UnsavedFormNotice.js';
import { VerdictCard } from './components/VerdictCard.js';
import { formValuesSchema, type FormState, type FormValues } from './formValidation.js';

const LONG_TITLE_LENGTH = 80;

/** The empty form is identical on every page, so it is rendered once. */
const EMPTY_FORM = html`${(<AcknowledgementForm form={{ values: formValuesSchema.parse({}), errors: {} }} />)}`;

interface HandoverPageProps {
  handover: Handover;
  linkPath: string;
  /** A submission that failed validation. */
  form?: FormState;
  /** A submission that arrived after the first acknowledgement. */
  unsavedForm?: FormValues;
}

export function HandoverPage({
  handover,
  linkPath,
  form,
  unsavedForm,
}: HandoverPageProps): JSX.Element {
  const { sheets, site, acknowledgement, utcOffsetMinutes } = handover;
  const title = handover.title || 'Untitled handover';
  const heading = (
    <>
      <p class="caption">{sheets.length > 1 ? 'Handover pack' : 'Electrical test sheet'}</p>
      <h1 class={title.length > LONG_TITLE_LENGTH ? 'compact' : undefined}>{title}</h1>
      <p>{site || 'Site not recorded'}</p>
    </>
  );

  return (
    <Layout title={title} heading={heading}>
      <main class="handover">
        <VerdictCard sheets={sheets} />
        <div class="column">
          <PdfCard handover={handover} linkPath={linkPath} />
          <SheetList sheets={sheets} />
        </div>
        <div class="column" id="acknowledgement">
          {unsavedForm && (
            <UnsavedFormNotice
              message="This handover was already acknowledged, so your response was not recorded. Contact the sender if you have more to add."
              values={unsavedForm}
            />
          )}
          {acknowledgement && (
            <AcknowledgementReceipt
              acknowledgement={acknowledgement}
              utcOffsetMinutes={utcOffsetMinutes}
            />
          )}
          {!acknowledgement && (form ? <AcknowledgementForm form={form} /> : EMPTY_FORM)}
        </div>
      </main>
    </Layout>
  );
}
