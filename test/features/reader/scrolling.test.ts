import { createPlace } from '../../../src/core/reading/place';
import { createScrolling } from '../../../src/features/reader/verses/scrolling';
import { sum } from '../../../src/quran/numbers';
import { versesOfSurah } from '../../../src/quran/verse-key';
import { fakeClock } from '../../fakes/clock';

function open(verse) {
  const clock = fakeClock();
  const place = createPlace({ verse, view: 'verse' }, clock, () => {});
  const scrolling = createScrolling(place, versesOfSurah(1), clock);
  const heights = Array(7).fill(300);
  const scrollToOffset = jest.fn();
  scrolling.attach({
    scrollToOffset,
    getLayout: (index) => ({ y: sum(heights.slice(0, index)) }),
    getFirstItemOffset: () => 0,
    getFirstVisibleIndex: () => 0,
    getWindowSize: () => ({ height: 700 }),
  });
  scrolling.onLaidOut();
  const scrollTo = (y, height = 700) =>
    scrolling.onScroll({ contentOffset: { y }, contentSize: { height: sum(heights) }, layoutMeasurement: { height } });
  return { ...scrolling, clock, place, heights, scrollTo, scrollToOffset };
}

test('the view moves with rows that grow above the reader, by no command that would end a fling', () => {
  const { heights, onLaidOut, onReaderInput, scrollTo, scrollToOffset, shift } = open('1:4');
  onReaderInput();
  scrollTo(700);
  scrollToOffset.mockClear();
  heights[0] += 3000;
  heights[5] += 500;
  onLaidOut();
  onLaidOut();
  expect(shift.getState()).toBe(3000);
  expect(scrollToOffset).not.toHaveBeenCalled();
});

test('a list that is given more room at its end keeps its verse, while a scroll without a touch moves it', async () => {
  const { clock, place, scrollTo } = open('1:7');
  scrollTo(1400);
  await clock.advance(5000);
  scrollTo(1300, 800);
  expect(place.getState().verse).toBe('1:7');
  scrollTo(300, 800);
  expect(place.getState().verse).toBe('1:2');
});
