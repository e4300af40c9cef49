export { UnlockScreen as default } from '@/features/account/unlock-screen';
