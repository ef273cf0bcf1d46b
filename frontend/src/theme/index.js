export { TONES } from './colors';
export * from './geometry';
export * from './typography';
export * from './useTheme';
