export function downloadFile(fileName: string, uri: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: uri }).click();
}

export function downloadText(fileName: string, text: string): void {
  downloadFile(fileName, URL.createObjectURL(new Blob([text])));
}

const PRINT_FRAME_ID = 'print-frame';

/** Opens the browser's print dialog for `html`. */
export function printPage(html: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, hidden: true, srcdoc: html });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
