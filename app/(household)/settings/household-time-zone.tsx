export { HouseholdTimeZoneScreen as default } from '@/components/settings/TimeZoneScreens';
