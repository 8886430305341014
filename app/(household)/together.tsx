export { TogetherScreen as default } from '@/components/together/TogetherScreen';
