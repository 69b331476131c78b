import type { ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { ServicesContext } from '../features/common/services';
import { TranslationProvider } from '../i18n/translation';
import { ErrorBoundary } from './error-boundary';
import { Navigation } from './navigation';
import type { PreparedApp } from './prepare';
import { Themed } from './themed';

/** Without metrics to start from, nothing is drawn until they have been measured. */
const METRICS: Metrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function Providers({ services, i18n, children }: PreparedApp & { children: ReactNode }): ReactElement {
  return (
    <ServicesContext value={services}>
      <TranslationProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={METRICS}>
          <Themed>{children}</Themed>
        </SafeAreaProvider>
      </TranslationProvider>
    </ServicesContext>
  );
}

export function App(app: PreparedApp): ReactElement {
  return (
    <Providers {...app}>
      <ErrorBoundary>{(recovered) => <Navigation firstRun={app.firstRun} recovered={recovered} />}</ErrorBoundary>
    </Providers>
  );
}
