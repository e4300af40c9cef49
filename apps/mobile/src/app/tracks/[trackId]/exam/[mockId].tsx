export { ExamScreen as default } from '@/features/exam/exam-screen';
