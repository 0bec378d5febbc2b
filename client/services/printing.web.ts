/** Prints a page of its own, and not the app around it. */
export async function printPage(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText =
    'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
