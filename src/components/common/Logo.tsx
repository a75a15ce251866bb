import { Image } from 'react-native';

export const Logo = ({ size = 72 }: { size?: number }) => (
  <Image
    aria-hidden
    alt=""
    source={require('@/assets/icon.png')}
    style={{ width: size, height: size, borderRadius: size * 0.23 }}
  />
);
