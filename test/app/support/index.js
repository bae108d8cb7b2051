export { screen, within } from '@testing-library/react-native';
export * from './clock';
export * from './world';
export * from './events';
export * from './launch';
export * from './lists';
export * from './places';
export * from './steps';
export * from './touch';
