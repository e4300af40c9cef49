export { TrackHomeScreen as default } from '@/features/track/track-home-screen';
