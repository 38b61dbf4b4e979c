import { fireEvent, render, screen } from '@testing-library/react-native';
import { SliderField } from '../../../src/components/controls/SliderField';

/** Sends a screen reader's action to a slider, and returns its `onChange`. */
function sendAction(actionName, props) {
  const onChange = jest.fn();
  render(
    <SliderField
      label="Level"
      range={{ min: 0, max: 100 }}
      formatValue={String}
      onChange={onChange}
      {...props}
    />,
  );
  const slider = screen.getByRole('adjustable', { name: 'Level' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  return onChange;
}

it.each([
  ['increment', 40, 45],
  ['decrement', 40, 35],
  ['increment', 98, 100],
])('handles the %s action from %d to %d', (actionName, value, expectedValue) => {
  expect(sendAction(actionName, { value })).toHaveBeenCalledWith(expectedValue);
});

it('steps a short range by 1', () => {
  expect(sendAction('increment', { value: 4, range: { min: 1, max: 10 } })).toHaveBeenCalledWith(5);
});

it('reports no change at the end of the range', () => {
  expect(sendAction('decrement', { value: 0 })).not.toHaveBeenCalled();
});

it('ignores actions while disabled', () => {
  expect(sendAction('increment', { value: 40, disabled: true })).not.toHaveBeenCalled();
});
