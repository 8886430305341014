export { MemberTimeZoneScreen as default } from '@/components/settings/TimeZoneScreens';
