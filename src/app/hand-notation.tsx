export { NotationScreen as default } from '@/features/hand/notation-screen';
