export { SaveScreen as default } from '@/features/saved/save-screen';
