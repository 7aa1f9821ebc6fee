export * from './ThemeProvider';
export * from './bindings';
export * from './emblem';
export * from './fonts';
export * from './measures';
export * from './palettes';
export * from './textStyles';
export * from './themedStyles';
