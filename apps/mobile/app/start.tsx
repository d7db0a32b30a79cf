export { SetupLinkScreen as default } from '@/features/households/setup-link-screen';
