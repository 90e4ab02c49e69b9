declare module '*.svg' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const Drawing: ComponentType<SvgProps>;
  export default Drawing;
}

declare module '*.woff2' {
  const address: string;
  export default address;
}

declare module '*.bin' {
  const address: string;
  export default address;
}
