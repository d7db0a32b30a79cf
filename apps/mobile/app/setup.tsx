export { SetupScreen as default } from '@/features/households/setup-screen';
