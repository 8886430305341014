export { TimeZoneStep as default } from '@/components/onboarding/TimeZoneStep';
