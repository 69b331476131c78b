import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from '../../fakes/clock';
import { fakeNetwork } from '../../fakes/network';
import { sampleTranslation, siteOf } from '../../fakes/site';

/** Presses the topmost control of this name, and lets storage answer. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await act(settle);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(settle);
}

export function expectRows(...texts: RegExp[]) {
  const rows = screen.queryAllByTestId('library-row');
  expect(rows).toHaveLength(texts.length);
  texts.forEach((text, index) => expect(rows[index]).toHaveTextContent(text));
}

export const withTranslations = (...ids: string[]) => ({
  network: fakeNetwork(siteOf(...ids.map((id) => sampleTranslation({ id, credit: { author: `By ${id}` } })))),
  settings: { translationIds: ids },
});
