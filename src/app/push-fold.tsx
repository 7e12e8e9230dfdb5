export { PushFoldScreen as default } from '@/features/push-fold/push-fold-screen';
