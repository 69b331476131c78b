// Runs in the page. Installing the service worker downloads the whole app, so it waits until the reader has a page.
const CHECK_MS = 500;
const SETTLED_MS = 2000;
const SPINNER = '[role=progressbar]:not([aria-valuenow])';

const isLoading = (): boolean => !document.querySelector('#root > *') || document.querySelector(SPINNER) !== null;

// A failed installation leaves the app working online.
const register = (): void => void navigator.serviceWorker.register('/sw.js').catch(console.warn);

function registerOnceSettled(settledMs: number): void {
  if (settledMs < SETTLED_MS) {
    setTimeout(() => registerOnceSettled(isLoading() ? 0 : settledMs + CHECK_MS), CHECK_MS);
  } else {
    register();
    addEventListener('online', register);
  }
}

// Browsers offer service workers only over HTTPS and on localhost.
if ('serviceWorker' in navigator) registerOnceSettled(0);

export {};
