export * from './calculatorInput';
export * from './fabricPlan';
export * from './length';
export * from './purchase';
