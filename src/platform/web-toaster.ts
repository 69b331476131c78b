import { Toaster } from 'burnt/web';
import { createElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

export { toast } from 'burnt';

// A root of its own keeps toasts above sheets, and this module out of start-up.
const root = createRoot(document.body.appendChild(document.createElement('div')));
const CLEAR_OF_TOP_BAR = { top: 64 };
flushSync(() =>
  root.render(
    createElement(Toaster, {
      position: 'top-center',
      offset: CLEAR_OF_TOP_BAR,
      mobileOffset: CLEAR_OF_TOP_BAR,
      theme: 'dark',
      dir: 'auto',
      visibleToasts: 1,
      toastOptions: { style: { fontSize: '1rem', pointerEvents: 'none' } },
      style: { pointerEvents: 'none' },
    }),
  ),
);
