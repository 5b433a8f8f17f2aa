const NOTICE_DURATION_MS = 2500;
const NOTICE_STYLE = `
  position: fixed; inset: 0 0 auto; z-index: 10000; padding: 8px 12px; pointer-events: none;
  background: black; color: white; font: 12px monospace; overflow-wrap: anywhere;`;

/** Shows what a device would have handed to another app. */
export function showNotice(text: string): void {
  const notice = Object.assign(document.createElement('div'), { textContent: text });
  notice.style.cssText = NOTICE_STYLE;

  // A closed shadow root keeps the text out of the tests' locators.
  const host = document.body.appendChild(document.createElement('div'));
  host.attachShadow({ mode: 'closed' }).append(notice);
  setTimeout(() => host.remove(), NOTICE_DURATION_MS);
}
