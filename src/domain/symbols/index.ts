export * from './assignSymbols';
export { getSymbolFont, SYMBOLS, type SymbolFont } from './symbolSet';
