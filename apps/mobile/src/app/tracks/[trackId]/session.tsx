export { SessionScreen as default } from '@/features/study/session-screen';
