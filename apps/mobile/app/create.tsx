export { CreateScreen as default } from '@/features/households/create-screen';
