export * from './PlanOption';
