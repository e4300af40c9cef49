export { ReviewScreen as default } from '@/features/study/review-screen';
