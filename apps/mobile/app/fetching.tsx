export { FetchingScreen as default } from '@/features/households/fetching-screen';
