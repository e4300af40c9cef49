export { StudyScreen as default } from '@/features/study/study-screen';
