export { NotFoundScreen as default } from '@/components/feedback/NotFoundScreen';
