export { EditScreen as default } from '@/features/saved/edit-screen';
