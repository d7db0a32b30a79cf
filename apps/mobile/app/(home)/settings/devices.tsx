export { DevicesScreen as default } from '@/features/auth/devices-screen';
