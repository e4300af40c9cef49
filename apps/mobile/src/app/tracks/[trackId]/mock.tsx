export { MockStartScreen as default } from '@/features/exam/mock-start-screen';
