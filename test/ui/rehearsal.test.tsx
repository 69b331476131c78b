import { render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { Rehearsal } from '../../src/ui/rehearsal';

test('a rehearsal renders its children, shows nothing, runs no effect, and is not repeated', async () => {
  const [rendered, mounted] = [jest.fn(), jest.fn()];
  function Part({ name }) {
    rendered(name);
    useEffect(() => mounted(), []);
    return <Text>{name}</Text>;
  }
  const rehearse = (name) => (
    <Rehearsal>
      <Part name={name} />
    </Rehearsal>
  );

  render(rehearse('first'));
  await waitFor(() => expect(rendered).toHaveBeenCalledWith('first'));
  await screen.rerenderAsync(rehearse('second'));
  expect(rendered).not.toHaveBeenCalledWith('second');
  expect(mounted).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});
