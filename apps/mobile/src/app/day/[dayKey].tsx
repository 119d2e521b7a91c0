export { DayScreen as default } from '@/components/day/day-screen';
