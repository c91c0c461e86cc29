import 'react-native-svg';

// Phosphor's per-icon entry points are TypeScript sources, and they pass this prop.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
