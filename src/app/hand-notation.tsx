export { NotationScreen as default } from '@/features/notation/notation-screen';
