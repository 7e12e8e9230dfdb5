export { GameSettingsScreen as default } from '@/features/settings/game-settings-screen';
