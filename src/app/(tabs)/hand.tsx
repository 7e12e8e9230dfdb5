export { HandScreen as default } from '@/features/hand/hand-screen';
