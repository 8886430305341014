export { JoinStep as default } from '@/components/onboarding/JoinStep';
