export { DayScreen as default } from '@/components/timeline/day-screen';
