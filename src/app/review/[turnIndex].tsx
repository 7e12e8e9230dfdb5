export { TurnScreen as default } from '@/features/review/turn-screen';
