function createTextElement(tagName: 'h2' | 'p' | 'button', textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Shows a message from the preview itself, above the app. */
export function showNote(title: string, message: string, buttonLabel = 'Close'): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  const button = createTextElement('button', buttonLabel);
  dialog.className = 'preview-note';
  dialog.ariaLabel = title;
  dialog.append(createTextElement('h2', title), createTextElement('p', message), button);
  button.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}
