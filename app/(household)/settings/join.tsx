export { JoinAnotherScreen as default } from '@/components/settings/JoinAnotherScreen';
