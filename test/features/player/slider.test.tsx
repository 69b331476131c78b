import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SeekBar } from '../../../src/features/player/seek-bar';
import { Slider } from '../../../src/features/player/slider';
import { key, RECITER } from '../../core/player/listener';
import { settle } from '../../fakes/clock';
import { fakeNetwork } from '../../fakes/network';
import { renderScreen } from '../../support/render';

async function swipe(name: string, actionName: 'increment' | 'decrement') {
  const slider = screen.getByRole('adjustable', { name });
  // TalkBack sends only the actions that a view declares.
  if (Platform.OS === 'android') expect(slider.props.accessibilityActions).toContainEqual({ name: actionName });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  await act(settle);
}

test.each([
  [3, 'increment', 4],
  [3, 'decrement', 2],
  [7, 'increment', 7],
  [1, 'decrement', 1],
] as const)("from %i of 7, a screen reader's %s gives %i", async (value, action, expected) => {
  const onSlide = jest.fn();
  await renderScreen(<Slider label="Verse" valueText="Some" {...{ value, onSlide }} min={1} max={7} step={1} />);
  await swipe('Verse', action);
  expect(onSlide.mock.calls).toEqual([[expected]]);
});

test('a screen reader seeks by seconds, and the bar goes on following the recitation', async () => {
  const network = fakeNetwork();
  network.fallback = () => new Uint8Array(1000);
  const { player, audio } = await renderScreen(<SeekBar />, { network });
  await act(async () => {
    player.setVoices({ mode: 'recitation', recitation: RECITER });
    player.playFrom(key('2:5'));
    await settle();
    audio.run(250);
  });

  await swipe('Place in the verse', 'increment');
  expect(audio.playlist.positionMs).toBe(1250);
  await act(async () => audio.run(1000));
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:02' });
});
