import { CalculatorScreen } from './CalculatorScreen';

export const calculatorStackScreens = { Calculator: CalculatorScreen };
