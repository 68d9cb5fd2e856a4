// The `build…Path` helpers return SVG path data. Concatenated path data is drawn as one node.
export * from './boxes';
export * from './foliage';
export * from './matrices';
export * from './path';
export * from './primitives';
export * from './rosette';
export * from './symmetry';
