export { ProfileStep as default } from '@/components/onboarding/ProfileStep';
