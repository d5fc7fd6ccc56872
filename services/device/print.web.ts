import type { PrintPage } from '../export/page';

const FRAME_ID = 'print-frame';

/** In a browser expo-print would print the app itself, so the page gets a frame of its own. */
export async function print({ html }: PrintPage): Promise<void> {
  // A frame stays until the next one: phones' browsers go on reading it after `print` has returned.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow!.print();
}
