export { PremiumPage as default } from '@/components/premium/premium-page';
