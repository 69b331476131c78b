import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { createElement, Fragment, type ReactNode } from 'react';

/**
 * The screens one over another. The library's web stack takes a covered screen out of the layout, so that it forgets
 * how far it was scrolled, and brings headers that we do not use.
 */
function Screens(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(state.routes.map(({ key }) => createElement(Fragment, { key }, descriptors[key].render())));
}

export const Stack = createNavigatorFactory(Screens)();
