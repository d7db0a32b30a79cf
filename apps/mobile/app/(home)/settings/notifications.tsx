export { TogglesScreen as default } from '@/features/notifications/toggles-screen';
