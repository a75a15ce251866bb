const STYLE = `
  .system { width: 270px; padding: 0; border: 0; border-radius: 16px; text-align: center;
    background: #1f2937; color: #fff; font: 14px/20px Inter_400Regular, sans-serif; }
  .system::backdrop { background: #0006; }
  .system h2 { margin: 20px 16px 4px; font: 17px/22px Inter_600SemiBold, sans-serif; }
  .system p { margin: 0 16px 16px; }
  .system input { width: 214px; margin-bottom: 16px; padding: 10px; border: 0; border-radius: 8px;
    font: inherit; }
  .system button { display: block; width: 100%; height: 44px; border: 0; outline-offset: -4px;
    border-top: 1px solid #374151; background: none; color: #93c5fd; font: inherit; cursor: pointer; }`;

const element = <Tag extends keyof HTMLElementTagNameMap>(tag: Tag, textContent = '') =>
  Object.assign(document.createElement(tag), { textContent });

/** Stands in for a prompt of the phone's own. Resolves to the key of a choice, or null for Cancel. */
export function systemPrompt<Choice extends string>(
  title: string,
  message: string,
  choices: Record<Choice, string>,
  ...fields: HTMLElement[]
): Promise<Choice | null> {
  const dialog = Object.assign(element('dialog'), { className: 'system', ariaLabel: title });
  dialog.append(element('style', STYLE), element('h2', title), element('p', message), ...fields);
  for (const [choice, label] of Object.entries<string>({ ...choices, '': 'Cancel' })) {
    dialog.appendChild(element('button', label)).onclick = () => dialog.close(choice);
  }
  document.body.appendChild(dialog).showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve((dialog.returnValue as Choice) || null);
    };
  });
}
