import { IS_BROWSER } from './environment';

const DIALOG_STYLE = 'width:250px;padding:20px;border:0;border-radius:16px;font:15px/1.4 system-ui;text-align:center';
const BUTTON_STYLE =
  'width:100%;height:48px;margin-top:8px;border:0;border-radius:24px;font:600 15px system-ui;color:#0A58CA';

/** Stands in for a dialog of the operating system. Resolves with whether it was accepted; under Jest it always is. */
export function showSystemPrompt(
  message: string,
  acceptLabel = 'Allow',
  declineLabel = "Don't allow",
): Promise<boolean> {
  if (!IS_BROWSER) return Promise.resolve(true);
  const dialog = Object.assign(document.createElement('dialog'), {
    textContent: message,
    ariaLabel: message,
    style: DIALOG_STYLE,
  });
  for (const label of [acceptLabel, declineLabel]) {
    dialog.append(
      Object.assign(document.createElement('button'), {
        textContent: label,
        style: BUTTON_STYLE,
        onclick: () => dialog.close(label),
      }),
    );
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === acceptLabel);
    });
  });
}
