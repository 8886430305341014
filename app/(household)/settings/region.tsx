export { HolidayRegionScreen as default } from '@/components/settings/HolidayRegionScreen';
