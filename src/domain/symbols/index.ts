export * from './assignSymbols';
export { getSymbolFont } from './symbolSet';
