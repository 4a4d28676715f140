export * from './chart';
export * from './doneMask';
export * from './layers';
export * from './stitchShape';
export * from './stitchTable';
export * from './threadKey';
