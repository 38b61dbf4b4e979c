import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { VehiclePreview } from '../../../src/components/vehicle/VehiclePreview';
import { usePreviewClock } from '../../../src/components/vehicle/usePreviewClock';
import { DEFAULT_VEHICLE } from '../../../src/data/vehicles/defaultVehicle';
import { createLight } from '../../domain/patterns/harness';
import '../../support/canvasKitRealm';

function Preview({ pattern, maxHeight }) {
  const segments = [{ light: createLight(pattern), zones: ['grille'], durationSec: Infinity }];
  const clock = usePreviewClock(segments);
  return (
    <VehiclePreview
      vehicle={DEFAULT_VEHICLE}
      segments={segments}
      label="Aurora on your car"
      clock={clock}
      maxHeight={maxHeight}
    />
  );
}

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Mounts and lays out a preview, then starts to record its commits and its LED images. */
async function renderPreview(pattern) {
  const onCommit = jest.fn();
  render(
    <Profiler id="preview" onRender={onCommit}>
      <Preview pattern={pattern} />
    </Profiler>,
  );
  const drawing = screen.getByRole('img', { name: 'Aurora on your car' });
  fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 360 } } });
  await advanceTimers(100);
  return {
    onCommit: onCommit.mockClear(),
    makeImage: jest.spyOn(Skia.Image, 'MakeImage').mockClear(),
  };
}

describe('VehiclePreview', () => {
  it('redraws continuously without a React commit', async () => {
    const { onCommit, makeImage } = await renderPreview('wave');
    await advanceTimers(1000);
    expect(makeImage.mock.calls.length).toBeGreaterThan(25);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('disposes every LED image', async () => {
    const { makeImage } = await renderPreview('wave');
    await advanceTimers(100);
    expect(new Set(makeImage.mock.results.map(({ value }) => value.ref.isDeleted()))).toEqual(
      new Set([true]),
    );
  });

  it('neither redraws nor offers a pause for a static light', async () => {
    const { makeImage } = await renderPreview('static');
    await advanceTimers(1000);
    expect(makeImage).not.toHaveBeenCalled();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('stops redrawing after a tap, until the next tap', async () => {
    const { makeImage } = await renderPreview('wave');
    fireEvent.press(screen.getByRole('button', { name: 'Pause animation' }));
    await advanceTimers(100);
    makeImage.mockClear();
    await advanceTimers(1000);
    expect(makeImage).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Play animation' }));
    await advanceTimers(100);
    expect(makeImage).toHaveBeenCalled();
  });
});

it('limits both dimensions of the drawing to maxHeight at its aspect ratio', () => {
  render(<Preview pattern="static" maxHeight={210} />);

  expect(screen.getByRole('img')).toHaveStyle({ maxWidth: 360, maxHeight: 210 });
});
