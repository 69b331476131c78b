import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { AppSetup } from '../core/services';
import { useAfter } from '../ui/use-after';
import { App } from './app';
import { prepareApp, type PreparedApp } from './prepare';

/** There is no language or theme yet. */
const Waiting = (): ReactNode =>
  useAfter(true, 1000) && <ActivityIndicator color="gray" style={StyleSheet.absoluteFill} />;

export function startApp(setup: AppSetup): void {
  void preventAutoHideAsync();
  const preparing = prepareApp(setup);

  function Root(): ReactNode {
    const [app, setApp] = useState<PreparedApp>();
    useEffect(() => void preparing.then(setApp).finally(hide), []);
    return app ? <App {...app} /> : <Waiting />;
  }

  registerRootComponent(Root);
}
