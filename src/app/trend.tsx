export { TrendScreen as default } from '@/features/trend/trend-screen';
