export * from './bindings';
export * from './fonts';
export * from './measures';
export * from './palettes';
export * from './textStyles';
export * from './themedStyles';
export * from './ThemeProvider';
