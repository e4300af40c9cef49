export { ResultsScreen as default } from '@/features/exam/results-screen';
