export { RecognisedScreen as default } from '@/components/ocr/RecognisedScreen';
