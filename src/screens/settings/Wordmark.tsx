import { Image } from 'react-native';

const ASPECT_RATIO = 4.5;

export function Wordmark({ width }: { width: number }) {
  return (
    <Image
      alt="Prowlight"
      aria-label="Prowlight"
      source={require('../../../assets/wordmark.png')}
      fadeDuration={0}
      style={{ width, height: width / ASPECT_RATIO }}
    />
  );
}
