import { parse } from 'node-html-parser';

export async function readError(pendingResponse) {
  const response = await pendingResponse;
  return { status: response.status, code: (await response.json()).error?.code };
}

export async function readBytes(pendingResponse) {
  return Buffer.from(await (await pendingResponse).arrayBuffer());
}

export async function readPage(pendingResponse) {
  const response = await pendingResponse;
  const html = await response.text();
  const document = parse(html);
  return {
    status: response.status,
    html,
    getTexts: (selector) => document.querySelectorAll(selector).map((element) => element.text),
    getValues: (selector) =>
      document.querySelectorAll(selector).map((element) => element.getAttribute('value')),
  };
}
