import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import type { AppSetup } from '../core/services';
import { App } from './app';
import { prepareApp, type PreparedApp } from './prepare';

export function startApp(setup: AppSetup): void {
  void preventAutoHideAsync();
  const preparing = prepareApp(setup);

  function Root(): ReactNode {
    const [app, setApp] = useState<PreparedApp>();
    useEffect(() => void preparing.then(setApp).finally(hide), []);
    return app && <App {...app} />;
  }

  registerRootComponent(Root);
}
