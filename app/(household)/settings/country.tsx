export { HolidayCountryScreen as default } from '@/components/settings/HolidayCountryScreen';
