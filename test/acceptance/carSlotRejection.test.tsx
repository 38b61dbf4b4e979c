import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/app';
import { createPhoneTimedSegments } from '../support/factories';
import { saveCombo } from '../support/services';

it('rejects a phone-timed combo with the reason', async () => {
  await renderApp((harness) => saveCombo(harness, { segments: createPhoneTimedSegments() }));
  await pressButton(/^Night, 9 segments/);

  await pressButton(/^Add to car slot/);

  expect(screen.getByRole('alert')).toHaveTextContent('Phone-timed combos can’t go in a car slot');
  expect(screen.queryByText('Choose a slot')).toBeNull();
});
