import { hasPlatformFeatureAsync } from 'expo-device';
import type { DeviceInfo } from '../ports/deviceInfo';

export const deviceInfo: DeviceInfo = {
  hasHinge: () => hasPlatformFeatureAsync('android.hardware.sensor.hinge_angle'),
};
