// Runs in the page. Installing the service worker downloads the whole app, so it waits until the page has stopped loading.
const LEAST_QUIET_MS = 2000;

function registerWhenQuiet(): void {
  // Requests show here only once they end. None is larger than the app's script, so none takes longer than the page did.
  const quietMs = Math.max(LEAST_QUIET_MS, performance.now());
  let timer = setTimeout(register, quietMs);
  const requests = new PerformanceObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(register, quietMs);
  });
  requests.observe({ type: 'resource' });
  // Streaming a recitation may never leave the network quiet.
  const deadline = setTimeout(register, quietMs * 5);

  function register(): void {
    requests.disconnect();
    clearTimeout(timer);
    clearTimeout(deadline);
    // A failed installation leaves the app working online, and is tried again.
    const install = (): void => void navigator.serviceWorker.register('/sw.js').catch(console.warn);
    addEventListener('online', install);
    install();
  }
}

// Browsers offer service workers only over HTTPS and on localhost.
if ('serviceWorker' in navigator) addEventListener('load', registerWhenQuiet);

export {};
