export const loadChart = () => import('./chart-canvas');
