import { createEffectCommand } from '../../src/protocol/lightCommands';
import { createVehicle } from '../support/factories';

it('encodes an effect with its run time and the direction of each zone', () => {
  const light = {
    pattern: 'breathe',
    colours: ['#FF0040'],
    brightness: 80,
    speed: 5,
    runTimeSec: 10,
  };
  const vehicle = createVehicle({ grille: 60, dashboard: 48 });
  vehicle.zones[1].reversed = true;

  expect(JSON.stringify(createEffectCommand('e_21', light, vehicle))).toBe(
    '{"op":"apply","id":"e_21","pattern":"breathe","colours":["#FF0040"],"bri":80,"spd":5,"run":10,"ranges":[[0,60,false],[60,48,true]]}',
  );
});
