export { CountryStep as default } from '@/components/onboarding/CountryStep';
