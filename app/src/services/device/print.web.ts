/** Opens the browser's print dialog on a hidden frame, in which no script may run. */
export async function printPage(html: string, name: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.title = name;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // Not every browser waits in print(), so the frame stays until the reader is back in the app.
  for (const event of ['pointerdown', 'keydown']) {
    window.addEventListener(event, () => frame.remove(), { once: true, capture: true });
  }
  frame.contentWindow?.print();
}
