export { HouseholdStep as default } from '@/components/onboarding/HouseholdStep';
